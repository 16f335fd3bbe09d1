import { Text } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-sans-bold text-[36px] leading-[44px]',
  hero: 'font-sans-bold text-[30px] leading-[36px]',
  title: 'font-sans-bold text-[26px] leading-[32px]',
  subtitle: 'font-sans-bold text-[22px] leading-[28px]',
  figure: 'font-sans-bold text-[20px] leading-[26px]',
  heading: 'font-sans-bold text-[17px] leading-[23px]',
  input: 'font-sans-medium text-[18px] leading-[24px]',
  lead: 'font-sans-regular text-[17px] leading-[25px]',
  strong: 'font-sans-bold text-[15px] leading-[21px]',
  medium: 'font-sans-medium text-[15px] leading-[21px]',
  body: 'font-sans-regular text-[15px] leading-[21px]',
  captionStrong: 'font-sans-bold text-[13px] leading-[18px]',
  caption: 'font-sans-regular text-[13px] leading-[18px]',
  label: 'font-sans-bold text-[12px] leading-[16px] uppercase tracking-[0.8px]',
  badge: 'font-sans-bold text-[12px] leading-[16px]',
  tab: 'font-sans-medium text-[12px] leading-[16px]',
};

const TONE_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  primaryText: 'text-primaryText',
  onPrimary: 'text-onPrimary',
  caution: 'text-caution',
  danger: 'text-danger',
  card: 'text-card',
  white: 'text-white',
  welcomeInk: 'text-welcomeInk',
  forestDeep: 'text-forestDeep',
};

const LARGE_VARIANTS = ['display', 'hero', 'title', 'subtitle', 'figure'];

/** @param {string} tone A palette role. */
const AppText = ({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...textProps
}) => (
  <Text
    // As in the system type ramps, text that is already large grows less.
    maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.4 : 2}
    className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
    lineBreakStrategyIOS="hangul-word"
    {...textProps}
  />
);

export default AppText;
