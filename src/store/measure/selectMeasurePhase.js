import { selectPairedStatus } from '../device/deviceSlice';
import { selectIsRunActive, selectRunFailure } from '../run/runSlice';
import { selectMeasureProfileId, selectResult } from './measureSlice';

/** Returns what the Measure screen shows. Earlier conditions take priority. */
export const selectMeasurePhase = state => {
  const result = selectResult(state);
  const deviceStatus = selectPairedStatus(state);

  if (selectMeasureProfileId(state) === null) {
    return 'noProfile';
  }
  if (result !== null) {
    return result.status;
  }
  if (selectIsRunActive(state)) {
    return 'running';
  }
  if (deviceStatus === 'unpaired' || deviceStatus === 'disconnected') {
    return deviceStatus;
  }
  return selectRunFailure(state) === null ? 'ready' : 'failed';
};
