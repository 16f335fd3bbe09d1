import { millisecondsInDay } from 'date-fns/constants';
import { foldText } from './foldText';
import { MONTH_PATTERNS } from './vocabulary';

const MAX_CELL_LENGTH = 80;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

const TIME_START_PATTERN =
  /(?:t|,? +(?:at |um |a las |a )?)((?:오[전후] *)?\d{1,2}(?::\d|h\d|시| *[ap]\.? ?m| uhr).*)$/;
const NUMERIC_PATTERN =
  /^(\d{4}|\d\d?) *[-/.년 ] *(\d\d?) *[-/.월 ] *(\d{4}|\d\d?) *[.일]?$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const SERIAL_PATTERN = /^[2-6]\d{4}([.,]\d+)?$/;

const convertSerialToIso = text => {
  const serial = Number(text.replace(',', '.'));
  const seconds = Math.round((serial * millisecondsInDay) / 1000);
  const iso = new Date(SPREADSHEET_EPOCH + seconds * 1000).toISOString();
  return iso.slice(0, Number.isInteger(serial) ? 10 : 19).toLowerCase();
};

const parseNumericDate = text => {
  const match = text.match(NUMERIC_PATTERN) ?? text.match(COMPACT_PATTERN);
  return (
    match && { numbers: match.slice(1), isYearFirst: match[1].length === 4 }
  );
};

const parseNamedMonthDate = text => {
  const numbers = text.match(/\d+/g) ?? [];
  // The last match, because a leading weekday can look like one: "mardi".
  const month = (text.match(/[a-z]+/g) ?? [])
    .map(word => MONTH_PATTERNS.findIndex(pattern => pattern.test(word)) + 1)
    .filter(Boolean)
    .at(-1);
  if (month === undefined || numbers.length !== 2) {
    return null;
  }
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return { numbers: [year, String(month), day], isYearFirst: true };
};

/**
 * Splits a cell that has the form of a date; it may still be an impossible one.
 * @returns {{text, numbers: string[], isYearFirst: boolean, timeText} | null}
 */
export const parseDateCell = cell => {
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  const folded = foldText(cell);
  const text = SERIAL_PATTERN.test(folded)
    ? convertSerialToIso(folded)
    : folded;
  const time = text.match(TIME_START_PATTERN);
  const dateText = text.slice(0, time?.index);
  const date = parseNumericDate(dateText) ?? parseNamedMonthDate(dateText);
  return date && { text: cell, timeText: time?.[1] ?? '', ...date };
};
