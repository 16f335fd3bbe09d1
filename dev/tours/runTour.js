import { createI18n } from '../../src/localization/createI18n';
import { createSampleFamily } from '../sampleData/createSampleFamily';

// The longest entrance animation, with a margin.
const SETTLE_DELAY_MS = 400;

/**
 * A tour walks through screen states and calls `visit(name)` at each, for a
 * screenshot or a check. It finds controls by translation key, in any language.
 * @param {{language: string, unit?: string, firstName?: string}} variant
 */
export const runTour = async (tour, app, variant, onState) => {
  const { language, unit = 'cm', firstName = 'Mina' } = variant;
  const { t } = createI18n([language]);
  const family = createSampleFamily();
  family.profiles[0].name = firstName;
  family.settings.unit = unit;

  await app.callPreview('system.setLocale', { languageCodes: [language] });
  await tour({
    ...app,
    t,
    family,
    firstName,
    emptyHousehold: { settings: family.settings },
    pressKey: (key, role) => app.pressControl(t(key), role),
    pressText: text => app.getText(text).click(),
    visit: async name => {
      await app.page.waitForTimeout(SETTLE_DELAY_MS);
      await onState(name);
    },
  });
};
