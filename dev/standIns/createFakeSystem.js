const DEFAULT_LOCALE = {
  languageCodes: ['en'],
  uses24HourClock: true,
  firstWeekday: 1,
};

/** A System and a locale reader that record what the app asks of them. */
export const createFakeSystem = ({ initialLocale = DEFAULT_LOCALE }) => {
  const foregroundListeners = new Set();
  const splashResolvers = [];
  let locale = initialLocale;
  const state = {
    announcements: [],
    isKeptAwake: false,
    openSettingsCount: 0,
    vibrationCount: 0,
  };

  return {
    readLocale: () => ({ ...locale }),
    system: {
      onForegroundChange: listener => {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
      setKeepAwake: isAwake => {
        state.isKeptAwake = isAwake;
      },
      vibrate: () => {
        state.vibrationCount += 1;
      },
      announce: message => {
        state.announcements.push(message);
      },
      openSettings: async () => {
        state.openSettingsCount += 1;
      },
      hideSplash: async () =>
        splashResolvers.splice(0).forEach(resolve => resolve()),
    },
    controls: {
      getState: () => ({ ...state }),
      setForeground: isForeground =>
        foregroundListeners.forEach(listener => listener(isForeground)),
      setLocale: changes => {
        locale = { ...locale, ...changes };
      },
      waitForSplashHidden: () =>
        new Promise(resolve => splashResolvers.push(resolve)),
    },
  };
};
