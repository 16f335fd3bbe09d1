import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { STABLE_READING_COUNT } from '../../../constants/limits';
import { useColors } from '../../../context/ThemeContext';

const MIN_SIZE = 156;
const MAX_SIZE = 340;
// The header, profile chip, caption, undo bar and buttons around the ring.
const SURROUNDING_HEIGHT = 430;

const RADIUS = 47;
const GAP_RADIANS = 0.09;

const getPointOnRing = angle =>
  `${50 + RADIUS * Math.sin(angle)} ${50 - RADIUS * Math.cos(angle)}`;

const SEGMENT_PATHS = Array.from(
  { length: STABLE_READING_COUNT },
  (_, index) => {
    const sweep = (2 * Math.PI) / STABLE_READING_COUNT;
    const start = getPointOnRing(index * sweep + GAP_RADIANS);
    const end = getPointOnRing((index + 1) * sweep - GAP_RADIANS);
    return `M${start}A${RADIUS} ${RADIUS} 0 0 1 ${end}`;
  },
);

export const useRingSize = () => {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - SURROUNDING_HEIGHT;
  return Math.max(MIN_SIZE, Math.min(MAX_SIZE, width * 0.74, freeHeight));
};

/** One segment for each steady reading that a measurement needs. */
const Ring = ({ filledCount = 0, tone = 'primaryText', children }) => {
  const colors = useColors();
  const size = useRingSize();

  return (
    <View
      className="items-center justify-center self-center"
      style={{
        width: size,
        height: size,
        marginVertical: (size - MIN_SIZE) / 10,
      }}
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size} viewBox="0 0 100 100">
          {SEGMENT_PATHS.map((path, index) => (
            <Path
              key={path}
              d={path}
              fill="none"
              stroke={index < filledCount ? colors[tone] : colors.inset}
              strokeWidth={4.8}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
};

export default Ring;
