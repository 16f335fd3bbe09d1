import { extractPersonName } from './classifyHeader';

const filterByRole = (columns, role) =>
  columns.filter(column => column.role === role);

const filterUnknown = (columns, content) =>
  filterByRole(columns, 'unknown').filter(column => column.content === content);

/** Returns { column } once answered, else { question }. */
const askForColumn = (
  type,
  candidates,
  answers,
  { allowsNone = false } = {},
) => {
  if (type in answers) {
    return { column: candidates.find(({ index }) => index === answers[type]) };
  }
  const options = candidates.map(({ index, header, example }) => ({
    value: index,
    header,
    example,
  }));
  return {
    question: {
      type,
      options: allowsNone ? [...options, { value: null }] : options,
    },
  };
};

const pickSoleColumn = (type, candidates, answers) =>
  candidates.length > 1
    ? askForColumn(type, candidates, answers)
    : { column: candidates[0] };

const listDateColumns = columns => {
  const labelled = filterByRole(columns, 'date');
  const withDates = labelled.filter(({ content }) => content === 'date');
  const candidates = [withDates, filterUnknown(columns, 'date'), labelled].find(
    list => list.length > 0,
  );
  return candidates ?? [];
};

/** True when two date columns each have a column of heights to their right. */
const hasSideBySideTables = (columns, dateColumns) =>
  dateColumns.filter(({ index }, position) =>
    columns
      .slice(index + 1, dateColumns[position + 1]?.index)
      .some(
        ({ role, content }) => content === 'height' && role !== 'unrelated',
      ),
  ).length > 1;

const pickNameColumn = (columns, answers) => {
  const labelled = filterByRole(columns, 'name').filter(
    ({ content }) => content !== 'empty',
  );
  if (labelled.length > 0) {
    return pickSoleColumn('nameColumn', labelled, answers);
  }
  const candidates = filterUnknown(columns, 'text');
  const hasColumnPerPerson =
    filterByRole(columns, 'height').length === 0 &&
    filterUnknown(columns, 'height').length > 1;
  return candidates.length === 0 || hasColumnPerPerson
    ? {}
    : askForColumn('nameColumn', candidates, answers, { allowsNone: true });
};

const pickHeightSources = (columns, hasNameColumn, answers) => {
  const labelled = filterByRole(columns, 'height');
  const feet = labelled.find(({ unit }) => unit === 'ft');
  const inches = labelled.find(({ unit }) => unit === 'in');
  if (labelled.length === 2 && feet && inches && /^\d$/.test(feet.example)) {
    return { sources: [{ ...feet, inchesIndex: inches.index }] };
  }

  const unknown = filterUnknown(columns, 'height');
  const named = unknown.filter(({ header }) => header !== '');
  if (labelled.length === 0 && !hasNameColumn && named.length > 0) {
    // Cells such as "about 110" are then reported instead of being dropped.
    const unreadable = filterUnknown(columns, 'text').filter(
      ({ header, example }) => header !== '' && /\d\d/.test(example),
    );
    return {
      sources: [...named, ...unreadable].map(column => ({
        ...column,
        personName: extractPersonName(column.header),
      })),
    };
  }

  // Numbers under a header that is not understood could be anything.
  const { column, question } =
    labelled.length === 0 && named.length > 0
      ? askForColumn('heightColumn', unknown, answers, { allowsNone: true })
      : pickSoleColumn(
          'heightColumn',
          labelled.length > 0 ? labelled : unknown,
          answers,
        );
  return { sources: column ? [column] : [], question };
};

/**
 * Decides what each column holds. A height source is a column of heights; it has
 * a `personName` when the file has one column for each person.
 * @returns {{indexes, heightSources, columnCount} | {question} | {refusal}}
 */
export const detectLayout = (columns, answers) => {
  const dateColumns = listDateColumns(columns);
  if (hasSideBySideTables(columns, dateColumns)) {
    return { refusal: { reason: 'severalTables' } };
  }
  const date = pickSoleColumn('dateColumn', dateColumns, answers);
  if (!date.column) {
    return date.question ? date : { refusal: { reason: 'noDates' } };
  }
  const name = pickNameColumn(columns, answers);
  const heights = pickHeightSources(
    columns,
    name.column !== undefined,
    answers,
  );
  const question = name.question ?? heights.question;
  if (question) {
    return { question };
  }
  if (heights.sources.length === 0) {
    return { refusal: { reason: 'noHeights' } };
  }

  return {
    indexes: {
      time: filterUnknown(columns, 'time').find(({ header }) => header === '')
        ?.index,
      ...Object.fromEntries(columns.map(({ role, index }) => [role, index])),
      date: date.column.index,
      name: name.column?.index,
    },
    heightSources: heights.sources,
    columnCount: columns.length,
  };
};
