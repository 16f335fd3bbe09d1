export const setKeepAwake =
  isAwake =>
  (_dispatch, _getState, { system }) =>
    system.setKeepAwake(isAwake);

export const announceMessage =
  message =>
  (_dispatch, _getState, { system }) =>
    system.announce(message);

export const openSystemSettings =
  () =>
  (_dispatch, _getState, { system }) =>
    system.openSettings();
