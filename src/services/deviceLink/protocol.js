/* global atob, btoa */

// Tallsprig's provisional GATT protocol, specified in docs/device-protocol.md.
// No other module knows a UUID or a byte layout. Characteristic values are
// base64 strings, as react-native-ble-plx passes them.

const MEASUREMENT_SERVICE_UUID = '49990001-6505-4dd9-812e-f3f793fefee3';

export const ADVERTISED_SERVICE_UUIDS = [MEASUREMENT_SERVICE_UUID];

export const CHARACTERISTIC = {
  COMMAND: {
    serviceUuid: MEASUREMENT_SERVICE_UUID,
    uuid: '49990002-6505-4dd9-812e-f3f793fefee3',
  },
  READING: {
    serviceUuid: MEASUREMENT_SERVICE_UUID,
    uuid: '49990003-6505-4dd9-812e-f3f793fefee3',
  },
  FIRMWARE: {
    serviceUuid: '0000180a-0000-1000-8000-00805f9b34fb',
    uuid: '00002a26-0000-1000-8000-00805f9b34fb',
  },
  BATTERY: {
    serviceUuid: '0000180f-0000-1000-8000-00805f9b34fb',
    uuid: '00002a19-0000-1000-8000-00805f9b34fb',
  },
};

const OPCODE = { START: 0x01, STOP: 0x02, READING: 0x81 };
const STATUS_BY_CODE = ['ok', 'no_target', 'unstable', 'error'];
const LITTLE_ENDIAN = true;

const START_COMMAND_LENGTH = 5;
const MIN_PACKET_LENGTH = 8;
const MAX_PACKET_LENGTH = 20;
const MAX_RUN_ID = 255;
const MAX_BATTERY_PERCENT = 100;
const FIRMWARE_PATTERN = /^[\x20-\x7e]{1,32}$/;

// At this interval five readings span 2 s. At 100 ms they span 0.4 s, and a
// child who is still straightening passes as stable.
const READING_INTERVAL_MS = 500;

// Longer than the app's 20 s run timeout. Ends a run whose stop command is lost.
const MAX_RUN_DURATION_SECONDS = 30;

const UNDECODABLE_PACKET = { runId: null, reading: null };

const encodeBase64 = bytes => btoa(String.fromCharCode(...bytes));

/** Returns no bytes when `value` is null or is not base64. */
const decodeBase64 = value => {
  try {
    const characters = atob(value ?? '').split('');
    return new Uint8Array(characters.map(character => character.charCodeAt(0)));
  } catch {
    return new Uint8Array(0);
  }
};

/** Run ids cycle from 1 to MAX_RUN_ID. Pass 0 to get the first. */
export const getNextRunId = previousRunId => (previousRunId % MAX_RUN_ID) + 1;

export const encodeStartCommand = runId => {
  const bytes = new Uint8Array(START_COMMAND_LENGTH);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, OPCODE.START);
  view.setUint8(1, runId);
  view.setUint16(2, READING_INTERVAL_MS, LITTLE_ENDIAN);
  view.setUint8(4, MAX_RUN_DURATION_SECONDS);
  return encodeBase64(bytes);
};

export const encodeStopCommand = () => encodeBase64([OPCODE.STOP]);

/** Returns `{ runId, reading }`; both are null when `value` is malformed. */
export const decodePacket = value => {
  const bytes = decodeBase64(value);
  if (bytes.length < MIN_PACKET_LENGTH || bytes.length > MAX_PACKET_LENGTH) {
    return UNDECODABLE_PACKET;
  }

  const view = new DataView(bytes.buffer);
  const opcode = view.getUint8(0);
  const runId = view.getUint8(1);
  const reading = {
    seq: view.getUint16(2, LITTLE_ENDIAN),
    distanceMm: view.getUint16(4, LITTLE_ENDIAN),
    status: STATUS_BY_CODE[view.getUint8(6)],
    battery: view.getUint8(7),
  };
  const isValid =
    opcode === OPCODE.READING &&
    reading.status !== undefined &&
    reading.battery <= MAX_BATTERY_PERCENT;
  return isValid ? { runId, reading } : UNDECODABLE_PACKET;
};

/** Returns the firmware revision, or null when `value` is malformed. */
export const decodeFirmware = value => {
  const text = String.fromCharCode(...decodeBase64(value));
  // A fixed-size buffer pads the revision with NUL bytes.
  const revision = text.split('\0')[0].trim();
  return FIRMWARE_PATTERN.test(revision) ? revision : null;
};

/** Returns the battery percentage, or null when `value` is malformed. */
export const decodeBattery = value => {
  const bytes = decodeBase64(value);
  const isValid = bytes.length === 1 && bytes[0] <= MAX_BATTERY_PERCENT;
  return isValid ? bytes[0] : null;
};
