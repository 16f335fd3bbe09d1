import Papa from 'papaparse';
import { MAX_IMPORT_ROW_COUNT } from '../../constants/limits';
import { classifyHeader } from './classifyHeader';
import { parseDateCell } from './parseDateCell';

const DELIMITERS = ['\t', ';', ','];
const SAMPLE_ROW_COUNT = 50;
// Title and header rows do not count towards the row limit.
const MAX_PARSED_ROW_COUNT = MAX_IMPORT_ROW_COUNT + SAMPLE_ROW_COUNT;

const ZIP_SIGNATURE = 'PK\u0003\u0004';
// The bytes of an .xls signature that survive decoding as UTF-8.
const XLS_SIGNATURE = '\u0011\u0871\u001A';

const findRefusalReason = text => {
  if (
    text.startsWith(ZIP_SIGNATURE) ||
    text.slice(0, 8).includes(XLS_SIGNATURE)
  ) {
    return 'workbook';
  }
  if (/^[\s,;"]*$/.test(text)) {
    return 'empty';
  }
  // Invalid bytes decode to U+FFFD; UTF-16 without a byte-order mark has NULs.
  return text.includes('\uFFFD') || text.slice(0, 2).includes('\0')
    ? 'notUtf8'
    : null;
};

const cleanCell = cell => cell.replace(/[\0\u200B\uFEFF]/g, '').trim();

// Papa's own guess fails on title rows and on decimal commas.
const pickDelimiter = text => {
  const isRecognizedCell = cell =>
    parseDateCell(cell) !== null || classifyHeader(cell).role === 'date';
  const scores = DELIMITERS.map(
    delimiter =>
      Papa.parse(text, { delimiter, preview: SAMPLE_ROW_COUNT }).data.filter(
        cells =>
          cells.length > 1 && cells.map(cleanCell).some(isRecognizedCell),
      ).length,
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
};

/** @returns {{rows: Array<{line: number, cells: string[]}>} | {refusal: object}} */
export const parseTable = fileText => {
  const reason = findRefusalReason(fileText);
  if (reason !== null) {
    return { refusal: { reason } };
  }

  const text = fileText
    .replace(/\r\n?/g, '\n')
    // Papa sees a quoted field only if its quote directly follows the delimiter.
    .replace(/([,;]) +"(?=[^",;\t\n])/g, '$1"');
  const rows = [];
  let line = 1;
  let refusal = null;

  Papa.parse(text, {
    delimiter: pickDelimiter(text),
    newline: '\n',
    step: ({ data, errors }, parser) => {
      const cells = data.map(cleanCell);
      if (cells.some(Boolean)) {
        rows.push({ line, cells });
      }
      if (errors.length > 0 || rows.length > MAX_PARSED_ROW_COUNT) {
        // After a stray quote, later rows would merge into one cell.
        refusal = {
          reason: errors.length > 0 ? 'strayQuote' : 'tooManyRows',
          line,
        };
        parser.abort();
      }
      line += data.join('').split('\n').length;
    },
  });

  if (refusal !== null || rows.length === 0) {
    return { refusal: refusal ?? { reason: 'empty' } };
  }
  return { rows };
};
