import { parseISO } from 'date-fns/parseISO';
import { HEIGHT_RANGE_MM } from '../../constants/limits';
import { getIsoDate } from '../dates';
import { isInRange } from '../height';
import { convertMmToCm } from '../units';
import { convertToMm, parseHeightCell } from './parseHeightCell';
import { parseTimeCell } from './parseTimeCell';

const LOCAL_NOON = { hours: 12, minutes: 0, seconds: 0, offsetMinutes: null };
const MAX_OFFSET_MINUTES = 14 * 60;

const createProblem = (cause, value) => ({ problem: { cause, value } });

const buildTimestamp = (
  isoDate,
  { hours, minutes, seconds },
  offsetMinutes,
) => {
  const [year, month, day] = isoDate.split('-').map(Number);
  return offsetMinutes === null
    ? new Date(year, month - 1, day, hours, minutes, seconds).getTime()
    : Date.UTC(year, month - 1, day, hours, minutes - offsetMinutes, seconds);
};

const readTimestamp = ({ date, getCell }, { resolveIsoDate, now }) => {
  const dateText = getCell('date');
  if (date === null) {
    return createProblem(dateText ? 'unreadableDate' : 'missingDate', dateText);
  }
  const isoDate = resolveIsoDate(date);
  if (isoDate === null) {
    return createProblem('noSuchDate', dateText);
  }

  const timeText = getCell('time') || date.timeText;
  const time = timeText ? parseTimeCell(timeText) : LOCAL_NOON;
  if (time === null) {
    return createProblem('unreadableTime', timeText);
  }
  const offsetText = getCell('utcOffset').normalize('NFKC').replace('−', '-');
  const offsetMinutes = offsetText ? Number(offsetText) : time.offsetMinutes;
  if (offsetText && !(Math.abs(offsetMinutes) <= MAX_OFFSET_MINUTES)) {
    return createProblem('unreadableTime', offsetText);
  }

  const measuredAt = buildTimestamp(isoDate, time, offsetMinutes);
  const hasTime = timeText !== '';
  if (measuredAt <= now) {
    return { measuredAt, hasTime };
  }
  // Today's date is not in the future, even when it is read before noon.
  return !hasTime && isoDate === getIsoDate(now)
    ? { measuredAt: now, hasTime }
    : createProblem('futureDate', dateText);
};

const readHeight = ({ height, heightText }, { defaultUnit }) => {
  if (height === null) {
    return createProblem(
      heightText ? 'unreadableHeight' : 'missingHeight',
      heightText,
    );
  }
  const unit = height.unit ?? defaultUnit;
  // People write 4.5 ft for both 4 ft 5 in and 4 ft 6 in.
  if (unit === 'ft' && !Number.isInteger(height.amount)) {
    return createProblem('decimalFeet', heightText);
  }
  const heightMm = convertToMm(height.amount, unit);
  return isInRange(heightMm, HEIGHT_RANGE_MM)
    ? { heightCm: convertMmToCm(heightMm) }
    : createProblem('outOfRange', heightText);
};

const readEditedAt = text => (text && parseISO(text).getTime()) || null;

/** @returns {{record: object} | {problem: {cause: string, value: string}}} */
export const readRecord = (entry, context) => {
  if (entry.hasExtraCells) {
    return createProblem('extraCells', '');
  }
  const timestamp = readTimestamp(entry, context);
  const height = readHeight(entry, context);
  const problem = timestamp.problem ?? height.problem;
  if (problem) {
    return { problem };
  }

  const { getCell } = entry;
  return {
    record: {
      id: getCell('measurementId') || null,
      heightCm: height.heightCm,
      measuredAt: timestamp.measuredAt,
      hasTime: timestamp.hasTime,
      source:
        getCell('source').toLowerCase() === 'device' ? 'device' : 'manual',
      deviceId: getCell('deviceId') || null,
      rawDistanceCm: parseHeightCell(getCell('rawDistance'))?.amount ?? null,
      editedAt: readEditedAt(getCell('editedAt')),
    },
  };
};
