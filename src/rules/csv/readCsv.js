import { MAX_IMPORT_ROW_COUNT } from '../../constants/limits';
import { settleDateOrder } from './dateOrder';
import { describeColumns, isHeaderRow } from './describeColumns';
import { detectLayout } from './detectLayout';
import { extractEntries } from './extractEntries';
import { groupByPerson } from './groupByPerson';
import { settleHeightUnit } from './heightUnit';
import { parseDateCell } from './parseDateCell';
import { parseTable } from './parseTable';

const HANGUL_PATTERN = /[가-힣]/;

const listDates = entries => {
  const birthDateCells = new Set(
    entries.map(({ getCell }) => getCell('birthDate')),
  );
  return [
    ...entries.map(({ date }) => date),
    ...[...birthDateCells].map(parseDateCell),
  ].filter(Boolean);
};

const listUnitlessAmounts = entries =>
  entries
    .filter(({ date, height }) => date && height?.unit === null)
    .map(({ height }) => height.amount);

// Under a second header, rows may be another person's or in another column order.
const hasStackedTables = (dataRows, columns, { indexes, hasNames }) =>
  dataRows
    .filter(row => !/\d/.test(row.cells[indexes.date]) && isHeaderRow(row))
    .some(
      ({ cells }) =>
        !hasNames ||
        columns.some(({ header, index }) => cells[index] !== header),
    );

/**
 * Reads a spreadsheet of heights. Where the file is ambiguous it returns one
 * question; call it again with the chosen value in `answers[question.type]`.
 * @returns {{people, problems} | {question: {type, options}} | {refusal: {reason}}}
 */
export const readCsv = (text, { now, answers = {} }) => {
  const table = parseTable(text);
  if (table.refusal) {
    return table;
  }
  const { columns, dataRows } = describeColumns(table.rows);
  if (dataRows.length === 0 || dataRows.length > MAX_IMPORT_ROW_COUNT) {
    return {
      refusal: { reason: dataRows.length === 0 ? 'empty' : 'tooManyRows' },
    };
  }
  const layout = detectLayout(columns, answers);
  if (layout.refusal || layout.question) {
    return layout;
  }

  const hasNames =
    layout.indexes.name !== undefined ||
    layout.heightSources[0].personName !== undefined;
  if (hasStackedTables(dataRows, columns, { ...layout, hasNames })) {
    return { refusal: { reason: 'severalTables' } };
  }
  if (!hasNames && answers.owner === undefined) {
    return { question: { type: 'owner', options: [] } };
  }

  const entries = extractEntries(dataRows, layout);
  const dateOrder = settleDateOrder(listDates(entries), {
    isKorean: HANGUL_PATTERN.test(columns[layout.indexes.date].header),
    answer: answers.dateOrder,
  });
  const heightUnit = settleHeightUnit(
    listUnitlessAmounts(entries),
    answers.unit,
  );
  const question = dateOrder.question ?? heightUnit.question;
  if (question) {
    return { question };
  }

  return groupByPerson(entries, {
    now,
    owner: answers.owner,
    resolveIsoDate: dateOrder.resolveIsoDate,
    defaultUnit: heightUnit.unit,
  });
};
