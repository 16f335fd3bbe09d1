import { screen } from '@testing-library/react-native';
import { createSampleFamily } from '../../dev/sampleData/createSampleFamily';
import { createHousehold, createRecord, MINA } from '../support/fixtures';
import {
  expectNoText,
  expectText,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { installFakeTimers } from '../support/timers';

installFakeTimers();

// The record is on day 2433 of her life, more than a year before today.
const openMina = async ({ heightCm = 119.8, ...overrides } = {}) => {
  await renderApp(
    createHousehold({
      profiles: [
        { ...MINA, birthDate: '2019-03-01', sex: 'female', ...overrides },
      ],
      measurements: [createRecord(heightCm, '2025-10-28T12:00')],
    }),
  );
  await pressControl(/Mina/);
};

describe('the percentile tile', () => {
  it.each([
    [119.8, '57th'],
    [119.1, '52nd'],
    [95, 'below the 1st'],
    [145, 'above the 99th'],
  ])(
    "shows %d cm as %s, at the age on the record's date",
    async (heightCm, text) => {
      await openMina({ heightCm });
      expectText(text);
    },
  );

  it('offers to add a missing birth date or sex', async () => {
    await openMina({ sex: null });
    await pressControl(/Add birth date and sex/);
    expectText('Edit profile');
  });

  it('is absent for an adult', async () => {
    await openMina({ isChild: false });
    expectNoText(/percentile/i);
  });
});

describe('Growth', () => {
  it('explains the percentile and names its reference', async () => {
    await openMina();
    await pressControl(/57th/);
    expectText('Of 100 girls her age, about 57 are shorter than Mina.');
    expectText(/World Health Organization.*not a diagnosis/);
  });

  it.each(['2000-01-01', '2026-01-01'])(
    'gives no number for birth date %s',
    async birthDate => {
      await openMina({ birthDate });
      await pressControl(/Percentile/);
      expectText(/from birth to 19/);
    },
  );
});

describe('the Family graph by age', () => {
  it('plots only the children', async () => {
    await renderApp(createSampleFamily());
    await pressControl('Family');
    await pressControl('By age', 'switch');
    expect(
      screen.getAllByTestId(/^points-/).map(({ props }) => props.testID),
    ).toEqual(['points-mina', 'points-theo', 'points-juno']);
  });
});
