import { foldText } from './foldText';

const OFFSET_PATTERN = /\s*(?:z|utc|gmt|(?:utc|gmt)?([+-])(\d\d):?(\d\d))$/;
const AM_PATTERN = /a\.? ?m\.?|오전/;
const PM_PATTERN = /p\.? ?m\.?|오후/;
const CLOCK_PATTERN =
  /^(\d{1,2})(?:\s*[:.h시]\s*(\d\d)(?::(\d\d)(?:[.,]\d+)?)?)?\s*(?:uhr|h|시|분)?$/;

const getOffsetMinutes = ([, sign, hours = 0, minutes = 0]) =>
  (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));

/** @returns {{hours, minutes, seconds, offsetMinutes: number | null} | null} */
export const parseTimeCell = cell => {
  const text = foldText(cell);
  const clock = [OFFSET_PATTERN, AM_PATTERN, PM_PATTERN]
    .reduce((remainder, pattern) => remainder.replace(pattern, ''), text)
    .trim()
    .match(CLOCK_PATTERN);
  if (clock === null) {
    return null;
  }

  const [hours, minutes, seconds] = clock
    .slice(1)
    .map(part => Number(part ?? 0));
  const isPm = PM_PATTERN.test(text);
  const is12Hour = isPm || AM_PATTERN.test(text);
  if (hours > (is12Hour ? 12 : 23) || minutes > 59 || seconds > 59) {
    return null;
  }

  const offset = text.match(OFFSET_PATTERN);
  return {
    hours: (is12Hour ? hours % 12 : hours) + (isPm ? 12 : 0),
    minutes,
    seconds,
    offsetMinutes: offset && getOffsetMinutes(offset),
  };
};
