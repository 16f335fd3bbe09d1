import { fireEvent, screen } from '@testing-library/react-native';
import { createHousehold, createRecord, MINA, THEO } from '../support/fixtures';
import {
  expectText,
  adjustWheel,
  pressControl,
  renderApp,
  runAndFlush,
  typeText,
} from '../support/renderApp';
import { installFakeTimers } from '../support/timers';

installFakeTimers();

let controls;

const launchWith = async (measurements, settings) => {
  controls = await renderApp(
    createHousehold({ profiles: [MINA, THEO], measurements, settings }),
  );
};

const getRecords = async () => (await controls.dump()).measurements;

const getCard = name => screen.getByRole('button', { name });

const runRowAction = (rowIndex, actionName) =>
  runAndFlush(() =>
    fireEvent(
      screen.getAllByTestId('history-row')[rowIndex],
      'accessibilityAction',
      {
        nativeEvent: { actionName },
      },
    ),
  );

describe('Home', () => {
  it("derives a change from the same person's previous record", async () => {
    await launchWith([
      createRecord(120, '2027-01-01T12:00'),
      createRecord(155, '2027-01-02T12:00', { profileId: THEO.id }),
      createRecord(120.4, '2027-01-03T12:00'),
    ]);
    expect(getCard(/Mina/)).toHaveTextContent(/\+0\.4 cm/);
  });

  it('shows the later insert of two records at one instant', async () => {
    await launchWith([
      createRecord(121, '2027-01-01T12:00', { id: 'z' }),
      createRecord(120, '2027-01-01T12:00', { id: 'a' }),
    ]);
    expect(getCard(/Mina/)).toHaveTextContent(/120\.0 cm/);
  });
});

describe('editing a record', () => {
  beforeEach(async () => {
    await launchWith([
      createRecord(119, '2027-01-01T09:00'),
      createRecord(120, '2027-01-04T09:00'),
      createRecord(123, '2027-01-06T09:00'),
    ]);
    await pressControl(/Mina/);
    await runRowAction(0, 'edit');
  });

  it('sets the height and editedAt', async () => {
    await typeText('Height', '120.3');
    await pressControl('Save');
    expect((await getRecords())[2]).toMatchObject({
      heightCm: 120.3,
      editedAt: new Date().toISOString(),
    });
  });

  it('derives the changes again when its date moves', async () => {
    await pressControl(/^Date/);
    await pressControl('2');
    await pressControl('Save');
    const rows = screen.getAllByTestId('history-row');
    expect(rows[0]).toHaveTextContent(/−3\.0 cm/);
    expect(rows[1]).toHaveTextContent(/\+4\.0 cm/);
  });

  it('moves it to another person', async () => {
    await pressControl('Theo', 'radio');
    await pressControl('Save');
    expect((await getRecords())[2].profileId).toBe(THEO.id);
  });

  it('blocks a time in the future', async () => {
    jest.setSystemTime(new Date('2027-01-06T10:00'));
    await pressControl(/^Time/);
    await adjustWheel('Hour', 2);
    await pressControl('Done');
    await pressControl('Save');
    expectText('That time is in the future.');
  });

  it('disables days in the future', async () => {
    await pressControl(/^Date/);
    expect(screen.getByRole('button', { name: '20' })).toBeDisabled();
  });
});

describe('an edit in feet and inches', () => {
  const record = createRecord(119.8, '2027-01-04T09:00:37.250Z');

  beforeEach(async () => {
    await launchWith([record], { unit: 'ftin' });
    await pressControl(/Mina/);
    await pressControl(/Manual/);
  });

  it('leaves the untouched height and time as stored', async () => {
    await pressControl('Theo', 'radio');
    await pressControl('Save');
    expect(await getRecords()).toMatchObject([
      { ...record, profileId: THEO.id },
    ]);
  });

  it('does not set editedAt when nothing changed', async () => {
    await pressControl('Save');
    expect(await getRecords()).toMatchObject([{ editedAt: null }]);
  });
});

describe('deleting a record', () => {
  it('is undone with its fields and order intact', async () => {
    await launchWith([
      createRecord(121, '2027-01-01T12:00'),
      createRecord(120, '2027-01-01T12:00'),
    ]);
    const recordsBefore = await getRecords();
    await pressControl(/Mina/);
    await runRowAction(1, 'delete');
    expect(await getRecords()).toHaveLength(1);
    await pressControl('Undo');
    expect(await getRecords()).toEqual(recordsBefore);
  });
});

describe('a failed read', () => {
  it('is explained and can be retried', async () => {
    await launchWith([createRecord(119.8, '2027-01-01T12:00')]);
    controls.database.setReadsFailing(true);
    await pressControl(/Mina/);
    expectText("Couldn't read the records");
    controls.database.setReadsFailing(false);
    await pressControl('Try again');
    expectText('119.8 cm');
  });
});
