/**
 * @typedef {object} DiscoveredDevice
 * @property {string} id BLE identifier, valid on this phone only.
 * @property {string | null} name
 * @property {number | null} rssi Signal strength in dBm.
 */

/**
 * @typedef {object} DeviceInfo
 * @property {string | null} firmware
 * @property {number | null} battery Percentage, read on connecting.
 */

/**
 * @typedef {object} Reading
 * @property {number} seq Increments by 1 and wraps from 65535 to 0.
 * @property {number} distanceMm From the sensor face to the target.
 * @property {'ok' | 'no_target' | 'unstable' | 'error'} status
 * @property {number} battery Percentage, 0 to 100.
 */

/**
 * The connection to one wall device. Every rejection is a DeviceLinkError.
 * Each `on...` method returns its unsubscribe function and never triggers a
 * permission prompt.
 *
 * @typedef {object} DeviceLink
 *
 * @property {(onDevice: (device: DiscoveredDevice) => void) => Promise<void>} scan
 * Requests permission if needed. May report one id repeatedly. Resolves after
 * SCAN_TIMEOUT_MS, on `stopScan`, or when another scan begins.
 *
 * @property {() => void} stopScan
 * Also cancels a scan that is waiting for permission or the adapter state.
 *
 * @property {(deviceId: string, options: { canPrompt: boolean }) => Promise<DeviceInfo>} connect
 * With `canPrompt` false, Android permission is checked but never requested.
 * Calls for one `deviceId` share its pending attempt or open connection. A
 * different `deviceId` first has the effect of `disconnect`.
 *
 * @property {() => Promise<void>} disconnect
 * Never rejects and does not fire `onDisconnect`. A pending `connect` rejects
 * with DISCONNECTED.
 *
 * @property {(listener: (reading: Reading | null) => void) => () => void} onReading
 * Delivers the current run's readings only; null is an undecodable packet.
 *
 * @property {() => Promise<void>} start
 * Begins a run and ends the previous one; `stop` need not be awaited first.
 * Rejects with DISCONNECTED when there is no connection.
 *
 * @property {() => Promise<void>} stop
 * Ends the run. Never rejects.
 *
 * @property {(listener: (reason: string) => void) => () => void} onDisconnect
 * Fires once when an established connection is lost, with DISCONNECTED or
 * BLUETOOTH_OFF. A failed monitor or command counts as a lost connection.
 *
 * @property {(listener: () => void) => () => void} onBluetoothEnabled
 * Fires when the adapter goes from off to on, after the first scan or connect.
 */

export class DeviceLinkError extends Error {
  /**
   * Takes no `cause`: native error messages contain device ids.
   *
   * @param {string} reason A LINK_FAILURE value.
   */
  constructor(reason) {
    super(`DeviceLink operation failed with reason "${reason}"`);
    this.name = 'DeviceLinkError';
    this.reason = reason;
  }
}
