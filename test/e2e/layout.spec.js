import { runTour } from '../../dev/tours/runTour';
import { LONGEST_NAME, TOURS } from '../../dev/tours/tours';
import { expect, test } from './appTest';
import { findLayoutFaults } from './findLayoutFaults';

const VARIANTS = [
  { language: 'de', unit: 'ftin', firstName: LONGEST_NAME },
  { language: 'ko', unit: 'cm', firstName: LONGEST_NAME },
];

test.use({ viewport: { width: 320, height: 568 } });

for (const variant of VARIANTS) {
  for (const [tourName, tour] of Object.entries(TOURS)) {
    test(`${tourName} fits 320 wide in ${variant.language}`, ({ app }) =>
      runTour(tour, app, variant, async stateName => {
        const faults = await app.page.evaluate(findLayoutFaults, LONGEST_NAME);
        expect.soft(faults, stateName).toEqual([]);
      }));
  }
}
