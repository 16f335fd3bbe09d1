import { mergeScanResult } from '../../src/rules/signal';

const HALL = { id: 'a', name: 'Hall', signal: 'weak' };

describe('mergeScanResult', () => {
  it('appends a stronger device after the known ones', () => {
    const devices = mergeScanResult([HALL], { id: 'b', name: 'B', rssi: -40 });
    expect(devices).toEqual([HALL, { id: 'b', name: 'B', signal: 'strong' }]);
  });

  it('keeps the name when an advertisement lacks one', () => {
    const devices = mergeScanResult([HALL], { id: 'a', name: null, rssi: -70 });
    expect(devices).toEqual([{ ...HALL, signal: 'fair' }]);
  });
});
