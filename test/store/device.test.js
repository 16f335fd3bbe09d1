import { LINK_FAILURE } from '../../src/constants/deviceLink';
import { selectPairedStatus } from '../../src/store/device/deviceSlice';
import {
  connectDevice,
  endPairing,
  savePairedDevice,
} from '../../src/store/device/deviceThunks';
import { createTestStore } from '../support/createTestStore';
import { createHousehold, createRecord, DEVICE } from '../support/fixtures';
import { flushPromises, installFakeTimers } from '../support/timers';

installFakeTimers();

let store;

const getStatus = () => selectPairedStatus(store.getState());

beforeEach(async () => {
  const record = createRecord(119.8, '2026-12-01', {
    source: 'device',
    rawDistanceCm: 100.2,
  });
  store = await createTestStore(createHousehold({ measurements: [record] }));
});

describe('the paired device', () => {
  it('connects at launch', () => {
    expect(getStatus()).toBe('connected');
  });

  it('has its connection time and firmware stored', async () => {
    expect((await store.controls.dump()).device).toMatchObject({
      lastConnectedAt: new Date().toISOString(),
      firmware: '1.2.0',
    });
  });

  it('reconnects on return to the foreground, without a prompt', async () => {
    const connect = jest.spyOn(store.services.deviceLink, 'connect');
    store.controls.device.drop();
    store.controls.system.setForeground(true);
    expect(connect).toHaveBeenCalledWith(DEVICE.id, { canPrompt: false });
  });

  it('reconnects when Bluetooth is turned back on', async () => {
    store.controls.device.setFailure(LINK_FAILURE.BLUETOOTH_OFF);
    store.controls.device.setFailure(null);
    await flushPromises();
    expect(getStatus()).toBe('connected');
  });

  it('keeps saved heights when its mount height changes', async () => {
    await store.dispatch(savePairedDevice({ ...DEVICE, mountHeightCm: 200 }));
    expect(await store.getStoredHeights()).toEqual([119.8]);
  });
});

describe('a pairing candidate', () => {
  beforeEach(() => store.dispatch(connectDevice('sensor-7f21')));

  it('does not count as the paired device', () => {
    expect(getStatus()).toBe('disconnected');
  });

  it('stays connected on return to the foreground', async () => {
    store.controls.system.setForeground(true);
    await flushPromises();
    expect(store.controls.device.getState().connectedId).toBe('sensor-7f21');
  });

  it('gives way to the paired device when it is not saved', async () => {
    await store.dispatch(endPairing());
    expect(store.controls.device.getState().connectedId).toBe(DEVICE.id);
  });
});
