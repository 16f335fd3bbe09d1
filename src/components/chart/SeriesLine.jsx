import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '../../context/ThemeContext';
import {
  buildDotPath,
  buildLinePath,
  projectPoints,
} from '../../rules/chart/geometry';

// With more points than this, outlined dots would cover the line.
const MAX_OUTLINED_DOT_COUNT = 16;
const MAX_MEDIUM_DOT_COUNT = 80;

const getDotSize = pointCount => {
  if (pointCount <= MAX_OUTLINED_DOT_COUNT) {
    return 7;
  }
  return pointCount <= MAX_MEDIUM_DOT_COUNT ? 5.5 : 3;
};

const AreaFill = ({ path, color }) => {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
};

/** A series as a few paths, whatever its length. VictoryChart injects `scale`. */
const SeriesLine = ({ line: { id, color, points }, isFilled, scale }) => {
  const colors = useColors();
  const positions = projectPoints(points, scale);
  const linePath = buildLinePath(positions);
  const dotPath = buildDotPath(positions);
  const dotSize = getDotSize(points.length);
  const [baselineY] = scale.y.range();

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {isFilled ? (
        <AreaFill
          path={`${linePath}V${baselineY}H${positions[0].x}Z`}
          color={color}
        />
      ) : null}
      <Path d={linePath} stroke={color} strokeWidth={2.5} />
      {points.length <= MAX_OUTLINED_DOT_COUNT ? (
        <Path d={dotPath} stroke={colors.card} strokeWidth={dotSize + 3} />
      ) : null}
      <Path
        testID={`points-${id}`}
        d={dotPath}
        stroke={color}
        strokeWidth={dotSize}
      />
    </G>
  );
};

export default SeriesLine;
