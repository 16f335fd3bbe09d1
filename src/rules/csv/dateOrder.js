import { isExists } from 'date-fns/isExists';

const MIN_YEAR = 1900;
// Two-digit years below this are 20xx, as in POSIX.
const CENTURY_PIVOT = 69;

const expandYear = digits => {
  const year = Number(digits);
  if (digits.length !== 2) {
    return year;
  }
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
};

/** Returns the ISO date under `order`, such as "dmy", or null if none exists. */
const applyOrder = ({ numbers, isYearFirst }, order) => {
  const [yearDigits, month, day] = [...'ymd'].map(
    part => numbers[(isYearFirst ? 'ymd' : order).indexOf(part)],
  );
  const year = expandYear(yearDigits);
  const isoDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isValid =
    year >= MIN_YEAR &&
    isoDate.length === 10 &&
    isExists(year, Number(month) - 1, Number(day));
  return isValid ? isoDate : null;
};

/** Lists the { order, isoDate } pairs under which `date` exists. */
const listInterpretations = (date, orders) =>
  orders
    .map(order => ({ order, isoDate: applyOrder(date, order) }))
    .filter(({ isoDate }) => isoDate !== null);

const countDistinctDates = interpretations =>
  new Set(interpretations.map(({ isoDate }) => isoDate)).size;

/**
 * Settles the order of day, month and year from every date in the file.
 * @param dates Results of parseDateCell.
 * @returns {{resolveIsoDate: (date) => string | null} | {question: object}}
 */
export const settleDateOrder = (dates, { isKorean, answer }) => {
  const unorderedDates = dates.filter(date => !date.isYearFirst);
  // A two-digit year comes first only with hyphens, or in Korean.
  const mayLeadWithYear =
    isKorean || unorderedDates.some(({ text }) => /^\d+-/.test(text));
  const allOrders = mayLeadWithYear ? ['dmy', 'mdy', 'ymd'] : ['dmy', 'mdy'];

  const validDates = unorderedDates.filter(
    date => listInterpretations(date, allOrders).length > 0,
  );
  const consistentOrders = allOrders.filter(order =>
    validDates.every(date => applyOrder(date, order) !== null),
  );
  const orders = consistentOrders.length > 0 ? consistentOrders : allOrders;

  const findDateWith = distinctCount =>
    validDates.find(
      date =>
        countDistinctDates(listInterpretations(date, orders)) === distinctCount,
    );
  const example =
    answer === undefined &&
    orders.length > 1 &&
    (findDateWith(3) ?? findDateWith(2));
  if (example) {
    return {
      question: {
        type: 'dateOrder',
        example: example.text,
        options: listInterpretations(example, orders).map(
          ({ order, isoDate }) => ({
            value: order,
            isoDate,
          }),
        ),
      },
    };
  }

  // In a file that mixes orders, a date that exists under only one takes that one.
  const resolveIsoDate = date =>
    applyOrder(date, answer ?? orders[0]) ??
    listInterpretations(date, orders)[0]?.isoDate ??
    null;
  return { resolveIsoDate };
};
