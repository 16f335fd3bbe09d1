import { FORMULA_PATTERN } from './exportFormat';
import { parseDateCell } from './parseDateCell';
import { parseHeightCell } from './parseHeightCell';

const NO_VALUE_PATTERN = /^[-–—]*$/;

const unescapeFormula = cell =>
  cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;

const getHeightText = (cells, { index, inchesIndex }) => {
  const text = cells[index] ?? '';
  return cells[inchesIndex] ? `${text || 0} ft ${cells[inchesIndex]}` : text;
};

// An unquoted "112,4" in a comma-separated file would otherwise read as 112.
const hasExtraCells = (cells, columnCount, { index }) =>
  cells.length > columnCount &&
  (cells.slice(columnCount).some(Boolean) ||
    /^\d+,\d\d?$/.test(`${cells[index]},${cells[index + 1]}`));

/**
 * Returns one entry for each height cell, with its date and height split but not
 * yet interpreted. `getCell(role)` reads the rest of its row.
 */
export const extractEntries = (
  dataRows,
  { indexes, heightSources, columnCount },
) =>
  dataRows.flatMap(({ line, cells }) => {
    const getCell = role => unescapeFormula(cells[indexes[role]] ?? '');
    const date = parseDateCell(getCell('date'));

    return (
      heightSources
        .map(source => {
          const heightText = getHeightText(cells, source);
          const height = parseHeightCell(heightText);
          return {
            line,
            getCell,
            date,
            heightText,
            height: height && {
              amount: height.amount,
              unit: height.unit ?? source.unit,
            },
            columnName: source.personName,
            hasExtraCells: hasExtraCells(cells, columnCount, source),
          };
        })
        // A blank in a person's own column means that they were not measured.
        .filter(
          entry =>
            entry.columnName === undefined ||
            !NO_VALUE_PATTERN.test(entry.heightText),
        )
    );
  });
