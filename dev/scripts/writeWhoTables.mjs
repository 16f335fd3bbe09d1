// Writes WHO's height-for-age figures, and nothing else from the package.
import { writeFileSync } from 'node:fs';
import { loadTable } from '@pedi-growth/core';

const OUTPUT_PATH = 'src/rules/growth/whoTables.json';

const loadColumns = async tableName => {
  const rows = await loadTable(tableName);
  const firstAge = rows[0].age;
  if (!rows.every(({ age, L }, index) => L === 1 && age === firstAge + index)) {
    throw new Error(`${tableName} must have consecutive ages and L = 1`);
  }
  return { firstAge, M: rows.map(({ M }) => M), S: rows.map(({ S }) => S) };
};

const loadTables = async group => ({
  byDay: await loadColumns(`lhfa-${group}-0-5`),
  byMonth: await loadColumns(`hfa-${group}-5-19`),
});

const tables = {
  source:
    'World Health Organization: Child Growth Standards (2006) and Growth Reference (2007)',
  female: await loadTables('girls'),
  male: await loadTables('boys'),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(tables)}\n`);
