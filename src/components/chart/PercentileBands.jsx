import { G, Path } from 'react-native-svg';
import { useColors } from '../../context/ThemeContext';
import {
  buildLinePath,
  projectPoints,
  spreadLabels,
} from '../../rules/chart/geometry';
import ChartText from './ChartText';

const LABEL_GAP = 13;

const buildBandPath = (lower, upper) =>
  `${buildLinePath([...lower, ...[...upper].reverse()])}Z`;

/** Five curves, lowest first, as two bands and a median. VictoryChart injects `scale`. */
const PercentileBands = ({ curves, scale }) => {
  const colors = useColors();
  const positionLists = curves.map(({ points }) =>
    projectPoints(points, scale),
  );
  const [outerLow, innerLow, median, innerHigh, outerHigh] = positionLists;
  const labels = spreadLabels(
    curves.map(({ label }, index) => ({
      label,
      ...positionLists[index].at(-1),
    })),
    { gap: LABEL_GAP, maxY: scale.y.range()[0] },
  );

  return (
    <G>
      <G fill={colors.leaf} fillOpacity={0.16}>
        <Path d={buildBandPath(outerLow, outerHigh)} />
        <Path d={buildBandPath(innerLow, innerHigh)} />
      </G>
      <Path
        d={buildLinePath(median)}
        fill="none"
        stroke={colors.primaryText}
        strokeDasharray="4 4"
      />
      {labels.map(({ label, x, y }) => (
        <ChartText key={label} x={x + 6} y={y + 4} text={label} />
      ))}
    </G>
  );
};

export default PercentileBands;
