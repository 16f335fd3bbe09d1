import { createSampleFamily } from '../../dev/sampleData/createSampleFamily';
import { expect, test } from './appTest';

const importFile = async (app, file) => {
  await app.pressControl('Skip');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl('Import CSV');
  await (await fileChooser).setFiles(file);
  await app.pressControl('Import');
};

test('door-frame marks come in through the screens', async ({ app }) => {
  const text = `Date,Ada,Ben\n3/14/2024,"3' 6""",4 ft 7.5 in\n9/2/2024,,"4'9"""\n3/15/2025,44.5 in,\n`;
  await importFile(app, {
    name: 'marks.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });

  await expect(app.getControl(/^Ada/)).toContainText('113.0 cm');
  await expect(app.getControl(/^Ben/)).toContainText('144.8 cm');
});

test('a downloaded export restores an erased phone', async ({ app }) => {
  await app.seed(createSampleFamily());
  await app.pressControl('Settings');
  await app.pressControl('Erase all data');
  const download = app.page.waitForEvent('download');
  await app.pressControl('Export first');
  await app.pressControl('Erase everything');

  await importFile(app, await (await download).path());
  await expect(app.getText('Imported 120 measurements')).toBeVisible();
});
