import { classifyHeader } from './classifyHeader';
import { parseDateCell } from './parseDateCell';
import { parseHeightCell } from './parseHeightCell';
import { parseTimeCell } from './parseTimeCell';

const HEADER_SEARCH_ROW_COUNT = 50;
const SAMPLE_CELL_COUNT = 30;
const MAX_COLUMN_COUNT = 200;

const CONTENT_TESTS = {
  date: parseDateCell,
  height: parseHeightCell,
  time: parseTimeCell,
};

const hasDate = ({ cells }) => cells.some(parseDateCell);

export const isHeaderRow = row =>
  !hasDate(row) &&
  row.cells.filter(Boolean).length > 1 &&
  row.cells.some(cell => classifyHeader(cell).role === 'date');

const isRecordRow = row =>
  hasDate(row) &&
  row.cells.some(cell => !parseDateCell(cell) && parseHeightCell(cell));

const isUnitCell = cell => classifyHeader(cell).unit !== null;

// Units, and formats such as "dd.mm.yyyy".
const isUnitRow = row =>
  row !== undefined &&
  !/\d/.test(row.cells.join()) &&
  row.cells.some(isUnitCell) &&
  row.cells.every(cell => isUnitCell(cell) || /^$|[-/.:]/.test(cell));

const splitHeader = rows => {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headerIndex = topRows.findIndex(isHeaderRow);
  if (headerIndex !== -1) {
    return {
      headers: rows[headerIndex].cells,
      bodyRows: rows.slice(headerIndex + 1),
    };
  }

  // No known date header: a full-width row above the first record is the header.
  const recordIndex = Math.max(0, topRows.findIndex(isRecordRow));
  const { cells } = rows[recordIndex];
  const rowAbove = rows[recordIndex - 1];
  const hasHeader =
    rowAbove?.cells.length >= cells.length &&
    !rowAbove.cells.some(parseHeightCell);
  return hasHeader
    ? { headers: rowAbove.cells, bodyRows: rows.slice(recordIndex) }
    : { headers: cells.map(() => ''), bodyRows: rows };
};

const sampleColumn = (rows, index) => {
  const samples = [];
  for (const { cells } of rows) {
    if (cells[index] && samples.push(cells[index]) === SAMPLE_CELL_COUNT) {
      break;
    }
  }
  return samples;
};

const classifyContent = samples => {
  if (samples.length === 0) {
    return 'empty';
  }
  const isMostly = kind =>
    samples.filter(CONTENT_TESTS[kind]).length >= samples.length / 2;
  return Object.keys(CONTENT_TESTS).find(isMostly) ?? 'text';
};

// "Nina" and "Dia" are names as well as the Spanish headers "niña" and "día".
const reclassifyPersonColumns = columns => {
  const hasHeightHeader = columns.some(({ role }) => role === 'height');
  return columns.map(column =>
    !hasHeightHeader &&
    column.content === 'height' &&
    ['name', 'date'].includes(column.role)
      ? { ...column, role: 'unknown' }
      : column,
  );
};

/**
 * Finds the header under any title rows, and describes each column by its
 * header (`role`, `unit`) and by its cells (`content`, `example`).
 */
export const describeColumns = rows => {
  const { headers, bodyRows } = splitHeader(rows);
  const unitCells = isUnitRow(bodyRows[0]) ? bodyRows[0].cells : [];
  const dataRows = bodyRows.slice(unitCells.length > 0 ? 1 : 0);

  const columns = headers.slice(0, MAX_COLUMN_COUNT).map((header, index) => {
    const { role, unit } = classifyHeader(header);
    const samples = sampleColumn(dataRows, index);
    return {
      index,
      header,
      role,
      unit: unit ?? classifyHeader(unitCells[index] ?? '').unit,
      content: classifyContent(samples),
      example: samples[0] ?? '',
    };
  });
  return { columns: reclassifyPersonColumns(columns), dataRows };
};
