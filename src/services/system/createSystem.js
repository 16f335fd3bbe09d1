const VIBRATION_DURATION_MS = 60;

/** @returns {import('./System').System} */
export const createSystem = ({
  accessibilityInfo,
  appState,
  bootSplash,
  keepAwake,
  linking,
  vibration,
}) => ({
  onForegroundChange: listener => {
    const subscription = appState.addEventListener('change', state => {
      // iOS reports "inactive" under a permission prompt or Control Centre.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
  setKeepAwake: isAwake =>
    isAwake ? keepAwake.activateKeepAwake() : keepAwake.deactivateKeepAwake(),
  vibrate: () => vibration.vibrate(VIBRATION_DURATION_MS),
  announce: message => accessibilityInfo.announceForAccessibility(message),
  openSettings: () => linking.openSettings(),
  hideSplash: () => bootSplash.hide({ fade: true }),
});
