import { createFakeDeviceLink } from '../../../dev/standIns/createFakeDeviceLink';
import { ANDROID_12, IOS } from '../../support/createSimulatedBleManager';
import { describeConnectionContract } from './contract/connectionContract';
import { describeRunContract } from './contract/runContract';
import { describeScanContract } from './contract/scanContract';
import { setUpBleLink } from './linkFixtures';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe.each([
  ['the fake link', () => createFakeDeviceLink()],
  ['the BLE link on Android', () => setUpBleLink({ platform: ANDROID_12 })],
  ['the BLE link on iOS', () => setUpBleLink({ platform: IOS })],
])('%s', (_name, setUpLink) => {
  describeScanContract(setUpLink);
  describeConnectionContract(setUpLink);
  describeRunContract(setUpLink);
});
