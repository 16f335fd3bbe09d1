import { createFakeSensor } from '../../../dev/standIns/createFakeSensor';

// Follows docs/device-protocol.md and deliberately imports nothing from the
// app's codec, so that the two implementations check each other.
export const SERVICE_UUID = '49990001-6505-4dd9-812e-f3f793fefee3';
const COMMAND_UUID = '49990002-6505-4dd9-812e-f3f793fefee3';
const READING_UUID = '49990003-6505-4dd9-812e-f3f793fefee3';

const OPCODE = { START: 0x01, STOP: 0x02, READING: 0x81 };
const STATUS_CODE = { ok: 0, no_target: 1, unstable: 2, error: 3 };

const expandUuid = shortUuid => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

export const toBase64 = content => Buffer.from(content).toString('base64');

const TRUNCATED_PACKET = toBase64([OPCODE.READING]);

export const encodePacket = ({ runId, reading }) => {
  const bytes = Buffer.alloc(8);
  bytes.writeUInt8(OPCODE.READING, 0);
  bytes.writeUInt8(runId, 1);
  bytes.writeUInt16LE(reading.seq, 2);
  bytes.writeUInt16LE(reading.distanceMm, 4);
  bytes.writeUInt8(STATUS_CODE[reading.status], 6);
  bytes.writeUInt8(reading.battery, 7);
  return toBase64(bytes);
};

/** The device's side of the protocol. `onPacket` receives its notifications. */
export const createSimulatedFirmware = onPacket => {
  let runId = null;
  let lastPacket = null;
  let durationTimer = null;

  const sensor = createFakeSensor(reading => {
    lastPacket = reading ? encodePacket({ runId, reading }) : TRUNCATED_PACKET;
    onPacket(lastPacket);
  });

  const stopRun = () => {
    clearTimeout(durationTimer);
    sensor.stop();
    lastPacket = null;
  };

  const handleCommand = value => {
    // The worst case: a packet of the current run is always still in transit.
    if (lastPacket !== null) {
      onPacket(lastPacket);
    }
    const command = Buffer.from(value, 'base64');
    if (command[0] === OPCODE.STOP) {
      stopRun();
    } else if (command[0] === OPCODE.START) {
      stopRun();
      runId = command[1];
      durationTimer = setTimeout(stopRun, command[4] * 1000);
      sensor.start();
    }
  };

  const characteristics = [
    { serviceUuid: SERVICE_UUID, uuid: COMMAND_UUID, write: handleCommand },
    { serviceUuid: SERVICE_UUID, uuid: READING_UUID, isNotifiable: true },
    {
      serviceUuid: expandUuid('180a'),
      uuid: expandUuid('2a26'),
      read: () => toBase64('1.2.0'),
    },
    {
      serviceUuid: expandUuid('180f'),
      uuid: expandUuid('2a19'),
      read: () => toBase64([sensor.getState().battery]),
    },
  ];

  return { sensor, characteristics, stopRun, getLastPacket: () => lastPacket };
};
