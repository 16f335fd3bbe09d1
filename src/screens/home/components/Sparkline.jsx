import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildLinePath } from '../../../rules/chart/geometry';

const WIDTH = 52;
const HEIGHT = 28;
const INSET = 2;
// Keeps a few millimetres of measuring noise from looking like growth.
const MIN_SPAN_CM = 3;

/** @param records At least two, newest first. */
const Sparkline = ({ records, color }) => {
  const heights = records.map(({ heightCm }) => heightCm);
  const lowestCm = Math.min(...heights);
  const highestCm = Math.max(...heights);
  const middleCm = (lowestCm + highestCm) / 2;
  const spanCm = Math.max(highestCm - lowestCm, MIN_SPAN_CM);
  const start = records.at(-1).measuredAt;
  const spanMs = Math.max(records[0].measuredAt - start, 1);

  const positions = records.map(({ heightCm, measuredAt }) => ({
    x: INSET + ((measuredAt - start) / spanMs) * (WIDTH - 2 * INSET),
    y: HEIGHT / 2 - ((heightCm - middleCm) / spanCm) * (HEIGHT - 2 * INSET),
  }));

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={buildLinePath(positions)}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

export default Sparkline;
