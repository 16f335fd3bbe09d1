/**
 * @typedef {object} System Operating-system features that the app uses.
 * @property {(listener: (isForeground: boolean) => void) => () => void} onForegroundChange
 *   Returns an unsubscribe function.
 * @property {(isAwake: boolean) => void} setKeepAwake
 * @property {() => void} vibrate
 * @property {(message: string) => void} announce Speaks through the screen reader.
 * @property {() => Promise<void>} openSettings Opens this app's settings page.
 * @property {() => Promise<void>} hideSplash
 */
