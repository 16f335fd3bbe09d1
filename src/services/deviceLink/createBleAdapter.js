import { LINK_FAILURE } from '../../constants/deviceLink';
import { withTimeout } from './cancellation';
import { createEmitter } from './createEmitter';
import { DeviceLinkError } from './DeviceLink';

// Values of react-native-ble-plx's State, which src/ cannot import.
const ADAPTER_STATE = {
  UNKNOWN: 'Unknown',
  RESETTING: 'Resetting',
  UNSUPPORTED: 'Unsupported',
  UNAUTHORIZED: 'Unauthorized',
  POWERED_OFF: 'PoweredOff',
  POWERED_ON: 'PoweredOn',
};

// Android reports RESETTING while the adapter is turning on or off.
const TRANSIENT_STATES = [ADAPTER_STATE.UNKNOWN, ADAPTER_STATE.RESETTING];
const DISABLED_STATES = [ADAPTER_STATE.POWERED_OFF, ADAPTER_STATE.RESETTING];

const REASON_BY_STATE = {
  [ADAPTER_STATE.UNSUPPORTED]: LINK_FAILURE.UNSUPPORTED,
  [ADAPTER_STATE.UNAUTHORIZED]: LINK_FAILURE.PERMISSION_DENIED,
  [ADAPTER_STATE.POWERED_OFF]: LINK_FAILURE.BLUETOOTH_OFF,
};

export const STATE_TIMEOUT_MS = 5000;

// iOS stays UNKNOWN until the user answers its permission prompt.
export const IOS_PROMPT_TIMEOUT_MS = 60000;

/** The phone's Bluetooth adapter: owns the BleManager and follows its state. */
export const createBleAdapter = ({ createManager, platform }) => {
  const enabledEmitter = createEmitter();
  const disabledEmitter = createEmitter();
  let manager = null;
  let wasDisabled = false;

  const handleStateChange = state => {
    if (DISABLED_STATES.includes(state)) {
      wasDisabled = true;
    }
    if (state === ADAPTER_STATE.POWERED_OFF) {
      disabledEmitter.emit();
    }
    if (state === ADAPTER_STATE.POWERED_ON && wasDisabled) {
      wasDisabled = false;
      enabledEmitter.emit();
    }
  };

  // Lazy, because construction raises the iOS permission prompt.
  const getManager = () => {
    if (manager === null) {
      manager = createManager();
      manager.onStateChange(handleStateChange, true);
    }
    return manager;
  };

  const waitForSettledState = async (token, timeoutMs) => {
    let subscription = null;
    const observeState = () =>
      new Promise(resolve => {
        subscription = getManager().onStateChange(state => {
          if (!TRANSIENT_STATES.includes(state)) {
            resolve(state);
          }
        }, true);
      });

    try {
      return await withTimeout(
        token.run(observeState),
        timeoutMs,
        LINK_FAILURE.BLUETOOTH_OFF,
      );
    } catch (error) {
      // A caller that receives BLUETOOTH_OFF relies on onEnabled to recover.
      if (error.reason === LINK_FAILURE.BLUETOOTH_OFF) {
        wasDisabled = true;
      }
      throw error;
    } finally {
      subscription?.remove();
    }
  };

  const waitUntilEnabled = async ({ token, canPrompt }) => {
    const timeoutMs =
      canPrompt && platform.OS === 'ios'
        ? IOS_PROMPT_TIMEOUT_MS
        : STATE_TIMEOUT_MS;
    const state = await waitForSettledState(token, timeoutMs);
    if (state !== ADAPTER_STATE.POWERED_ON) {
      throw new DeviceLinkError(REASON_BY_STATE[state]);
    }
  };

  const isDisabled = async () => {
    try {
      return DISABLED_STATES.includes(await getManager().state());
    } catch {
      return wasDisabled;
    }
  };

  return {
    getManager,
    waitUntilEnabled,
    isDisabled,
    onEnabled: enabledEmitter.subscribe,
    onDisabled: disabledEmitter.subscribe,
  };
};
