import { Text } from 'react-native-svg';
import { FONTS } from '../../constants/fonts';
import { useColors } from '../../context/ThemeContext';

const FONT_SIZE = 12;
const FIRST_WIDE_CODE_POINT = 0x2e80;

/** SVG cannot measure text before drawing it. Hangul and emoji are square. */
export const estimateTextWidth = text =>
  [...text].reduce(
    (width, character) =>
      width +
      FONT_SIZE * (character.codePointAt(0) < FIRST_WIDE_CODE_POINT ? 0.54 : 1),
    0,
  );

const ChartText = ({ text, tone = 'muted', isBold = false, ...svgProps }) => (
  <Text
    fill={useColors()[tone]}
    fontFamily={isBold ? FONTS.bold : FONTS.regular}
    fontSize={FONT_SIZE}
    {...svgProps}
  >
    {text}
  </Text>
);

export default ChartText;
