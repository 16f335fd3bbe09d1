import { ignoreError } from './cancellation';
import { createEmitter } from './createEmitter';
import {
  decodePacket,
  encodeStartCommand,
  encodeStopCommand,
  getNextRunId,
} from './protocol';

// A packet without a run id can only be attributed by its time of arrival:
// before the start command is acknowledged, it belongs to an earlier run.
const belongsToRun = (packet, run) =>
  packet.runId === null ? run.isAcknowledged : packet.runId === run.id;

/** Starts and stops runs, and delivers the active run's readings. */
export const createReadingStream = ({ sendCommand, onPacket }) => {
  const readingEmitter = createEmitter();
  let activeRun = null;
  let lastRunId = 0;

  const handlePacket = value => {
    const packet = decodePacket(value);
    if (activeRun !== null && belongsToRun(packet, activeRun)) {
      readingEmitter.emit(packet.reading);
    }
  };

  const start = async () => {
    lastRunId = getNextRunId(lastRunId);
    const run = { id: lastRunId, isAcknowledged: false };
    activeRun = run;
    await sendCommand(encodeStartCommand(run.id));
    run.isAcknowledged = true;
  };

  const stop = async () => {
    activeRun = null;
    // The device also stops on disconnect and at its duration limit.
    await sendCommand(encodeStopCommand()).catch(ignoreError);
  };

  onPacket(handlePacket);

  return { start, stop, onReading: readingEmitter.subscribe };
};
