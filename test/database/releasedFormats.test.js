import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MIGRATIONS } from '../../src/database/migrations';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { createTestStandIns } from '../support/createTestStandIns';

// Each format has a populated file and its contents. Never regenerate one.
const FORMAT_VERSIONS = MIGRATIONS.map((_, index) => index + 1);

const readFixture = fileName =>
  readFileSync(path.join(__dirname, 'fixtures', fileName));

it.each(FORMAT_VERSIONS)('opens a format %d database whole', async version => {
  const { services, controls } = await createTestStandIns(null, {
    bytes: new Uint8Array(readFixture(`format-${version}.sqlite`)),
  });
  await prepareDatabase(await services.openDatabase());
  expect(await controls.dump()).toMatchObject(
    JSON.parse(readFixture(`format-${version}.json`)),
  );
});
