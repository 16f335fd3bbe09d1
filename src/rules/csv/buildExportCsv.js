import Papa from 'papaparse';
import { getLocalIsoString, getUtcOffsetMinutes } from '../dates';
import { EXPORT_COLUMNS, FORMULA_PATTERN } from './exportFormat';

const buildProfileCells = profile => ({
  name: profile.name,
  birth_date: profile.birthDate,
  sex: profile.sex,
  is_child: profile.isChild,
  color: profile.color,
  profile_id: profile.id,
});

const buildMeasurementCells = measurement => {
  const { measuredAt, editedAt } = measurement;
  const [date, time] = getLocalIsoString(measuredAt).split('T');
  return {
    date,
    time,
    height_cm: measurement.heightCm.toFixed(1),
    source: measurement.source,
    utc_offset_minutes: getUtcOffsetMinutes(measuredAt),
    raw_distance_cm: measurement.rawDistanceCm?.toFixed(1),
    device_id: measurement.deviceId,
    edited_at: editedAt === null ? null : new Date(editedAt).toISOString(),
    measurement_id: measurement.id,
  };
};

/** @param measurements Oldest first. */
export const buildExportCsv = (profiles, measurements) => {
  const rows = profiles.flatMap(profile => {
    const profileCells = buildProfileCells(profile);
    const records = measurements.filter(
      ({ profileId }) => profileId === profile.id,
    );
    const recordCells =
      records.length === 0 ? [{}] : records.map(buildMeasurementCells);
    return recordCells.map(cells =>
      EXPORT_COLUMNS.map(column => cells[column] ?? profileCells[column]),
    );
  });
  const csv = Papa.unparse([EXPORT_COLUMNS, ...rows], {
    escapeFormulae: FORMULA_PATTERN,
  });
  // Without the byte-order mark, Excel does not read the file as UTF-8.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
};
