import { createI18n } from '../../src/localization/createI18n';
import { startLifecycle } from '../../src/store/lifecycleThunks';
import { openStore } from '../../src/store/openStore';
import { createTestStandIns } from './createTestStandIns';
import { createHousehold } from './fixtures';
import { flushPromises } from './timers';

/** Starts the store as App does, on the given stand-ins. */
export const launchStore = async ({ services, controls }) => {
  const store = await openStore(services, createI18n(['en']));
  store.dispatch(startLifecycle());
  await flushPromises();

  const getStoredHeights = async () =>
    (await controls.dump()).measurements.map(({ heightCm }) => heightCm);

  return { ...store, services, controls, getStoredHeights };
};

export const createTestStore = async (data = createHousehold(), options) =>
  launchStore(await createTestStandIns(data, options));
