import { LINK_FAILURE } from '../../../../src/constants/deviceLink';
import {
  advanceTime,
  DEVICE_ID,
  expectFailure,
  READING_INTERVAL_MS,
  startRun,
  WITH_PROMPT,
} from '../linkFixtures';

const READING = { seq: 65535, distanceMm: 1002, status: 'ok', battery: 40 };

export const describeRunContract = setUpLink =>
  describe('a run', () => {
    let deviceLink;
    let controls;

    beforeEach(async () => {
      ({ deviceLink, controls } = setUpLink());
      await deviceLink.connect(DEVICE_ID, WITH_PROMPT);
    });

    test('delivers every field of a reading', async () => {
      controls.script([READING]);
      const { readings } = await startRun(deviceLink);
      await advanceTime(READING_INTERVAL_MS);

      expect(readings).toEqual([READING]);
    });

    test('delivers two readings a second', async () => {
      const { readings } = await startRun(deviceLink);
      await advanceTime(20000);

      expect(readings).toHaveLength(40);
    });

    test('delivers null for an undecodable packet and continues', async () => {
      controls.script([null, READING]);
      const { readings } = await startRun(deviceLink);
      await advanceTime(2 * READING_INTERVAL_MS);

      expect(readings).toEqual([null, READING]);
    });

    test('delivers nothing after unsubscribe', async () => {
      const { readings, unsubscribe } = await startRun(deviceLink);
      unsubscribe();
      await advanceTime(2000);

      expect(readings).toEqual([]);
    });

    test.each(['stop', 'disconnect'])('ends on %s', async method => {
      const { readings } = await startRun(deviceLink);
      await advanceTime(READING_INTERVAL_MS);
      await deviceLink[method]();
      await advanceTime(2000);

      expect(readings).toHaveLength(1);
      expect(controls.getState().isStreaming).toBe(false);
    });

    test('ends when the connection drops', async () => {
      const { readings } = await startRun(deviceLink);
      await advanceTime(READING_INTERVAL_MS);
      controls.drop();
      await advanceTime(2000);

      expect(readings).toHaveLength(1);
    });

    test.each([
      ['reading', { distanceMm: 500 }],
      ['undecodable packet', null],
    ])('receives no late %s of the previous run', async (_name, lateEntry) => {
      controls.script([lateEntry, lateEntry]);
      const firstRun = await startRun(deviceLink);
      await advanceTime(READING_INTERVAL_MS);

      firstRun.unsubscribe();
      deviceLink.stop();
      controls.script([READING]);
      const secondRun = await startRun(deviceLink);
      await advanceTime(2000);

      expect(secondRun.readings).toEqual([READING]);
    });

    test('can begin inside the listener of the previous run', async () => {
      let secondRun;
      const unsubscribe = deviceLink.onReading(async () => {
        unsubscribe();
        deviceLink.stop();
        controls.script([READING]);
        secondRun = await startRun(deviceLink);
      });
      await deviceLink.start();
      await advanceTime(2000);

      expect(secondRun.readings).toEqual([READING]);
    });

    test('works after a reconnect', async () => {
      await deviceLink.disconnect();
      await deviceLink.connect(DEVICE_ID, WITH_PROMPT);
      const { readings } = await startRun(deviceLink);
      await advanceTime(READING_INTERVAL_MS);

      expect(readings).toHaveLength(1);
    });

    test('start rejects without a connection', async () => {
      await deviceLink.disconnect();

      await expectFailure(deviceLink.start(), LINK_FAILURE.DISCONNECTED);
    });

    test('stop resolves when the connection has dropped', async () => {
      await deviceLink.start();
      controls.drop();

      await expect(deviceLink.stop()).resolves.toBeUndefined();
    });
  });
