const STRONG_RSSI_DBM = -65;
const FAIR_RSSI_DBM = -80;

const classifySignal = rssi => {
  if (rssi === null) {
    return null;
  }
  if (rssi >= STRONG_RSSI_DBM) {
    return 'strong';
  }
  return rssi >= FAIR_RSSI_DBM ? 'fair' : 'weak';
};

/**
 * Adds an advertisement to a list of { id, name, signal }. Rows keep their
 * discovery order so that none moves under a finger, and an advertisement that
 * changes nothing returns the same list.
 */
export const mergeScanResult = (devices, { id, name, rssi }) => {
  const known = devices.find(device => device.id === id);
  const merged = {
    id,
    name: name ?? known?.name ?? null,
    signal: classifySignal(rssi) ?? known?.signal ?? null,
  };
  if (known === undefined) {
    return [...devices, merged];
  }
  if (merged.name === known.name && merged.signal === known.signal) {
    return devices;
  }
  return devices.map(device => (device === known ? merged : device));
};
