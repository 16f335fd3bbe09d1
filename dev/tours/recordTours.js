import { READING_SCRIPTS } from '../standIns/readingSequences';

const tourMeasure = async app => {
  const runScript = async (buttonKey, readings) => {
    await app.callPreview('device.script', readings, 5);
    await app.pressKey(buttonKey);
  };

  await app.seed(app.family);
  await app.pressKey('action.measure');
  await app.visit('measure-picker');
  await app.pressControl(app.firstName);
  await app.visit('measure-ready');
  await runScript('action.start', READING_SCRIPTS.steady.slice(0, 3));
  await app.visit('measure-reading');
  await app.callPreview('device.drop');
  await app.visit('measure-disconnected');

  await app.pressKey('measure.enterManually');
  await app.pressKey('action.save');
  await app.visit('manual-entry-error');
  await app.pressKey('action.back');
  await runScript('action.start', READING_SCRIPTS.steady);
  await app.visit('measure-saved');
  await runScript(
    'measure.again',
    Array(5).fill({ distanceMm: 900, battery: 9 }),
  );
  await app.visit('measure-large-change');
  await app.callPreview('database.failWrite', 1);
  await runScript('measure.again', READING_SCRIPTS.steady);
  await app.visit('measure-not-saved');

  await app.pressKey('action.discard');
  await app.page.clock.install();
  await runScript('action.start', READING_SCRIPTS.deviceFault);
  await app.getText(app.t('measure.coaching.deviceFault')).waitFor();
  await app.page.clock.fastForward(20000);
  await app.visit('measure-timeout');
};

const tourHistory = async app => {
  await app.seed(app.family);
  await app.visit('home');
  await app.pressText(app.firstName);
  await app.pressKey('chart.period.year', 'radio');
  await app.visit('profile');
  await app.pressKey('chart.period.week', 'radio');
  await app.visit('profile-one-point');

  await app.page.getByTestId('history-row').first().click();
  await app.visit('record-form');
  for (const field of ['date', 'time']) {
    await app.pressControl(new RegExp(`^${app.t(`record.${field}`)},`));
    await app.visit(`record-form-${field}`);
    await app.pressKey('action.close');
  }
  await app.pressKey('action.delete');
  await app.visit('profile-empty-period');

  await app.pressKey('profileForm.editTitle');
  await app.visit('profile-form');
  await app.pressKey('action.delete');
  await app.visit('profile-delete');
};

const tourComparisons = async app => {
  await app.seed(app.family);
  await app.pressKey('tab.family');
  await app.pressKey('chart.period.year', 'radio');
  await app.visit('family');
  await app.pressKey('family.byAge', 'switch');
  await app.visit('family-by-age');
  await app.pressKey('tab.home');
  await app.pressText(app.firstName);
  await app.pressText(app.t('growth.tileCaption'));
  await app.visit('growth');
};

const SPREADSHEET = `Date,Height
03/04/2025,112.4
05/06/2025,113.5
31/02/2025,113.0
07/08/2025,1141`;

const tourImport = async app => {
  await app.seed(app.family);
  await app.pressKey('tab.settings');
  await app.callPreview('files.offer', 'heights.csv', 'J\uFFFDrg');
  await app.pressKey('import.title');
  await app.visit('import-refused');
  await app.callPreview('files.offer', 'heights.csv', SPREADSHEET);
  await app.pressKey('import.chooseAnother');
  await app.visit('import-owner');
  await app.pressText(app.firstName);
  await app.visit('import-date-order');
  await app.pressControl(/2025/);
  await app.visit('import-review');
};

export const RECORD_TOURS = {
  import: tourImport,
  measure: tourMeasure,
  history: tourHistory,
  comparisons: tourComparisons,
};
