import { createHousehold, MINA } from '../support/fixtures';
import {
  expectText,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { installFakeTimers } from '../support/timers';

installFakeTimers();

const openManualEntry = async (unit = 'cm') => {
  const controls = await renderApp(
    createHousehold({
      profiles: [{ ...MINA, birthDate: '2027-01-02' }],
      device: null,
      settings: { unit },
    }),
  );
  await pressControl('Measure');
  await pressControl('Enter manually');
  return controls;
};

describe('manual entry', () => {
  it('saves a manual record without a device', async () => {
    const controls = await openManualEntry();
    await typeText('Height', '119,8');
    await pressControl('Save');
    expectText('Saved');
    expect((await controls.dump()).measurements).toMatchObject([
      { heightCm: 119.8, source: 'manual', deviceId: null },
    ]);
  });

  it('dates an earlier mark at local noon', async () => {
    const controls = await openManualEntry();
    await typeText('Height', '118');
    await pressControl('Date, Today');
    await pressControl('3');
    await pressControl('Save');
    const [{ measuredAt }] = (await controls.dump()).measurements;
    expect(measuredAt).toBe(new Date(2027, 0, 3, 12).toISOString());
  });

  it.each([
    ['', 'Enter a height.'],
    ['1e2', /Use digits only/],
    ['119.85', 'Use at most one decimal place.'],
  ])('names the cause for "%s"', async (text, message) => {
    await openManualEntry();
    await typeText('Height', text);
    await pressControl('Save');
    expectText(message);
  });

  it('keeps the day picked at 23:50 in UTC-3', async () => {
    setTimeZone('America/Sao_Paulo');
    jest.setSystemTime(new Date('2027-06-10T23:50-03:00'));
    const controls = await openManualEntry();
    await typeText('Height', '68');
    await pressControl('Date, Today');
    await pressControl('10');
    await pressControl('Save');
    const [{ measuredAt }] = (await controls.dump()).measurements;
    expect(new Date(measuredAt).toDateString()).toBe('Thu Jun 10 2027');
  });

  it('blocks a date before birth', async () => {
    await openManualEntry();
    await typeText('Height', '50');
    await pressControl('Date, Today');
    await pressControl('1');
    await pressControl('Save');
    expectText("That is before Mina's birth date.");
  });

  it('takes feet and inches when that is the unit', async () => {
    const controls = await openManualEntry('ftin');
    await typeText('Height, feet', '4');
    await typeText('Height, inches', '4.5');
    await pressControl('Save');
    expect((await controls.dump()).measurements[0].heightCm).toBe(133.4);
  });

  it('gives the range in feet and inches when that is the unit', async () => {
    await openManualEntry('ftin');
    await typeText('Height, feet', '9');
    await pressControl('Save');
    expectText('Enter a height between 0 ft 11.8 in and 8 ft 2.4 in.');
  });

  it('asks before discarding a typed height', async () => {
    await openManualEntry();
    await typeText('Height', '119');
    await pressControl('Back');
    await pressControl('Discard');
    expectText('No wall device yet');
  });
});
