import { G, Line } from 'react-native-svg';
import { useColors } from '../../context/ThemeContext';
import { spreadLabels } from '../../rules/chart/geometry';
import { truncateName } from '../../rules/profile';
import ChartText, { estimateTextWidth } from './ChartText';

const LABEL_GAP = 15;
const LABEL_OFFSET = 13;

/** The space that a name needs to the right of its line's end. */
export const getLabelWidth = name =>
  LABEL_OFFSET + estimateTextWidth(truncateName(name));

/** Names each line at its end. VictoryChart injects `scale`. */
const SeriesLabels = ({ series, scale }) => {
  const colors = useColors();
  const [plotBottom] = scale.y.range();

  const labels = series.map(line => {
    const { x, heightCm } = line.points.at(-1);
    const end = { x: scale.x(x), y: scale.y(heightCm) };
    return { line, end, y: end.y };
  });

  return spreadLabels(labels, { gap: LABEL_GAP, maxY: plotBottom }).map(
    ({ line, end, y }) => {
      const textProps = {
        text: truncateName(line.name),
        x: end.x + LABEL_OFFSET,
        y: y + 4,
        isBold: true,
      };
      return (
        <G key={line.id} strokeLinejoin="round">
          <Line
            x1={end.x}
            y1={end.y}
            x2={textProps.x - 3}
            y2={y}
            stroke={line.color}
          />
          <ChartText {...textProps} stroke={colors.card} strokeWidth={4} />
          <ChartText {...textProps} tone="ink" />
        </G>
      );
    },
  );
};

export default SeriesLabels;
