import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {
  CHARACTERISTIC,
  decodeBattery,
  decodeFirmware,
  decodePacket,
  encodeStartCommand,
  encodeStopCommand,
  getNextRunId,
} from '../../../src/services/deviceLink/protocol';
import {
  encodePacket,
  toBase64,
} from '../../support/simulatedBle/createSimulatedFirmware';
import { PROPERTY_OPTIONS } from './linkFixtures';

const STATUSES = ['ok', 'no_target', 'unstable', 'error'];
const VALID_PACKET_HEX = '81 07 2A 00 EA 03 00 52';
const EXAMPLE_ROW_PATTERN =
  /^\| (\w+) +\| `([0-9A-F ]+)` +\| `(\{.*\})` +\|$/gm;

const documentation = fs.readFileSync(
  path.join(__dirname, '../../../docs/device-protocol.md'),
  'utf8',
);

const hexToBase64 = hex =>
  toBase64(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

const findExamples = expectedMessage =>
  Array.from(documentation.matchAll(EXAMPLE_ROW_PATTERN))
    .filter(([, message]) => message === expectedMessage)
    .map(([, , hex, fields]) => [hex, JSON.parse(fields)]);

describe('the documented protocol', () => {
  test.each(findExamples('Start'))('Start encodes as %s', (hex, { runId }) => {
    expect(encodeStartCommand(runId)).toBe(hexToBase64(hex));
  });

  test.each(findExamples('Stop'))('Stop encodes as %s', hex => {
    expect(encodeStopCommand()).toBe(hexToBase64(hex));
  });

  test.each(findExamples('Reading'))('%s decodes as %j', (hex, fields) => {
    const { runId, ...reading } = fields;

    expect(decodePacket(hexToBase64(hex))).toEqual({ runId, reading });
  });

  test.each(['COMMAND', 'READING'])('lists the UUIDs of %s', name => {
    expect(documentation).toContain(CHARACTERISTIC[name].serviceUuid);
    expect(documentation).toContain(CHARACTERISTIC[name].uuid);
  });
});

describe('decodePacket', () => {
  test('round-trips every valid packet', () => {
    const packets = fc.record({
      runId: fc.integer({ min: 1, max: 255 }),
      reading: fc.record({
        seq: fc.nat(65535),
        distanceMm: fc.nat(65535),
        status: fc.constantFrom(...STATUSES),
        battery: fc.nat(100),
      }),
    });

    fc.assert(
      fc.property(packets, packet => {
        expect(decodePacket(encodePacket(packet))).toEqual(packet);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('ignores the reserved bytes', () => {
    const paddedPacket = hexToBase64(VALID_PACKET_HEX + 'FF'.repeat(12));

    expect(decodePacket(paddedPacket).reading.distanceMm).toBe(1002);
  });

  test.each([
    ['a null value', null],
    ['an empty value', ''],
    ['invalid base64', '%%%'],
    ['7 bytes', hexToBase64('81 07 2A 00 EA 03 00')],
    ['21 bytes', hexToBase64(VALID_PACKET_HEX + '00'.repeat(13))],
    ['an unknown opcode', hexToBase64('82 07 2A 00 EA 03 00 52')],
    ['an unknown status', hexToBase64('81 07 2A 00 EA 03 04 52')],
    ['a battery of 101', hexToBase64('81 07 2A 00 EA 03 00 65')],
  ])('returns no reading for %s', (_name, value) => {
    expect(decodePacket(value)).toEqual({ runId: null, reading: null });
  });
});

describe.each([
  ['bytes', fc.uint8Array({ maxLength: 40, size: 'max' }).map(toBase64)],
  ['strings', fc.string({ unit: 'binary' })],
])('random %s', (_name, values) => {
  test.each([decodePacket, decodeFirmware, decodeBattery])(
    'never make %p throw',
    decode => {
      fc.assert(
        fc.property(values, value => {
          expect(() => decode(value)).not.toThrow();
        }),
        PROPERTY_OPTIONS,
      );
    },
  );
});

test.each([
  ['1.2.0', '1.2.0'],
  ['1.2.0\0\0\0', '1.2.0'],
  ['', null],
  ['\x01\x02', null],
  ['9'.repeat(33), null],
])('decodeFirmware reads %j as %j', (text, expected) => {
  expect(decodeFirmware(toBase64(text))).toBe(expected);
});

test.each([
  [[0], 0],
  [[100], 100],
  [[101], null],
  [[], null],
  [[50, 0], null],
])('decodeBattery reads %j as %j', (bytes, expected) => {
  expect(decodeBattery(toBase64(bytes))).toBe(expected);
});

test.each([
  [0, 1],
  [254, 255],
  [255, 1],
])('the run id after %i is %i', (previousRunId, expected) => {
  expect(getNextRunId(previousRunId)).toBe(expected);
});
