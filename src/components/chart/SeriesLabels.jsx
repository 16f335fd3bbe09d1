import { G, Line } from 'react-native-svg';
import { useFormatter } from '../../context/FormatterContext';
import { useColors } from '../../context/ThemeContext';
import { spreadLabels } from '../../rules/chart/geometry';
import { truncateName } from '../../rules/profile';
import ChartText, { estimateTextWidth } from './ChartText';

const LINE_HEIGHT = 14;
const LABEL_OFFSET = 13;
const HEIGHT_TEXT_WIDTH = 38;
// More lines than this leave room for their names only.
const MAX_SERIES_WITH_HEIGHTS = 6;

/** The space that a label needs to the right of its line's end. */
export const getLabelWidth = name =>
  LABEL_OFFSET +
  Math.max(HEIGHT_TEXT_WIDTH, estimateTextWidth(truncateName(name)));

/** Outlined in the card's colour, to stay legible over a line. */
const OutlinedText = textProps => (
  <>
    <ChartText
      {...textProps}
      stroke={useColors().card}
      strokeWidth={4}
      strokeLinejoin="round"
    />
    <ChartText {...textProps} />
  </>
);

/** Names each line at its end. VictoryChart injects `scale`. */
const SeriesLabels = ({ series, scale }) => {
  const { formatCompactHeight } = useFormatter();
  const [plotBottom] = scale.y.range();
  const hasHeights = series.length <= MAX_SERIES_WITH_HEIGHTS;

  const labels = spreadLabels(
    series.map(line => {
      const { x, heightCm } = line.points.at(-1);
      const end = { x: scale.x(x), y: scale.y(heightCm) };
      return { line, heightCm, end, x: end.x + LABEL_OFFSET, y: end.y };
    }),
    { gap: LINE_HEIGHT * (hasHeights ? 2 : 1) + 1, maxY: plotBottom },
  );

  return labels.map(({ line, heightCm, end, x, y }) => (
    <G key={line.id}>
      <Line x1={end.x} y1={end.y} x2={x - 3} y2={y} stroke={line.color} />
      <OutlinedText
        x={x}
        y={y + 4}
        text={truncateName(line.name)}
        tone="ink"
        isBold
      />
      {hasHeights ? (
        <OutlinedText
          x={x}
          y={y + 4 + LINE_HEIGHT}
          text={formatCompactHeight(heightCm)}
        />
      ) : null}
    </G>
  ));
};

export default SeriesLabels;
