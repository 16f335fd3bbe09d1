import AxeBuilder from '@axe-core/playwright';
import { runTour } from '../../dev/tours/runTour';
import { TOURS } from '../../dev/tours/tours';
import { expect, test } from './appTest';

const findSeriousViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};

for (const colorScheme of ['light', 'dark']) {
  for (const [tourName, tour] of Object.entries(TOURS)) {
    test(`${tourName} passes axe in the ${colorScheme} theme`, async ({
      app,
    }) => {
      await app.page.emulateMedia({ colorScheme });
      await runTour(tour, app, { language: 'en' }, async stateName => {
        expect
          .soft(await findSeriousViolations(app.page), stateName)
          .toEqual([]);
      });
    });
  }
}

for (const [reducedMotion, transform] of [
  ['no-preference', 'matrix(0.97, 0, 0, 0.97, 0, 0)'],
  ['reduce', 'matrix(1, 0, 0, 1, 0, 0)'],
]) {
  test(`a press scales by the ${reducedMotion} motion setting`, async ({
    app,
  }) => {
    await app.page.emulateMedia({ reducedMotion });
    await app.loadPage();
    const surface = app.getControl('Next').locator('> div');
    await surface.hover();
    await app.page.mouse.down();
    await expect(surface).toHaveCSS('opacity', '0.8');
    await expect(surface).toHaveCSS('transform', transform);
  });
}
