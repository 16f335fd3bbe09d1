import { listAllMeasurements } from '../../database/measurements';
import { listProfiles } from '../../database/profiles';
import { buildExportCsv } from '../../rules/csv/buildExportCsv';
import { getIsoDate } from '../../rules/dates';
import { showNotice } from '../notice/noticeSlice';
import { saveSettings } from '../settings/settingsThunks';

const shareExport = async ({ database, files }) => {
  const csv = buildExportCsv(
    await listProfiles(database),
    await listAllMeasurements(database),
  );
  return files.shareCsv(`tallsprig-${getIsoDate(Date.now())}.csv`, csv);
};

/** Reports a failed export itself; rejects only if its date cannot be stored. */
export const exportCsv = () => async (dispatch, _getState, services) => {
  const outcome = await shareExport(services).catch(() => 'failed');
  if (outcome === 'failed') {
    dispatch(showNotice({ key: 'notice.exportFailed', isError: true }));
  } else if (outcome === 'shared') {
    await dispatch(saveSettings({ lastExportAt: Date.now() }));
  }
};
