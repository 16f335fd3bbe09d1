import { createContext, useContext, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, G, Line, Rect } from 'react-native-svg';
import { useFormatter } from '../../context/FormatterContext';
import { useColors } from '../../context/ThemeContext';
import { findNearestPoint } from '../../rules/chart/geometry';
import { truncateName } from '../../rules/profile';
import { joinDetails } from '../../utils/joinDetails';
import ChartText, { estimateTextWidth } from './ChartText';

const TOOLTIP_HEIGHT = 28;
const TOOLTIP_OFFSET = 14;
const TOOLTIP_MARGIN = 6;

// A context, so that a drag re-renders the cursor and not the chart around it.
const TouchContext = createContext(null);

/** Tracks taps and horizontal drags, and leaves vertical ones to the scroll view. */
export const CursorArea = ({ series, children }) => {
  const [touch, setTouch] = useState(null);

  const gesture = useMemo(() => {
    const handleTouch = ({ x, y }) => setTouch({ x, y, series });
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-8, 8])
        .failOffsetY([-10, 10])
        .onUpdate(handleTouch),
      Gesture.Tap().runOnJS(true).maxDistance(10).onStart(handleTouch),
      Gesture.LongPress().runOnJS(true).onStart(handleTouch),
    );
  }, [series]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden">
        <TouchContext.Provider value={touch?.series === series ? touch : null}>
          {children}
        </TouchContext.Provider>
      </View>
    </GestureDetector>
  );
};

/** Marks the touched point. VictoryChart injects `scale` and `width`. */
const ChartCursor = ({ series, scale, width }) => {
  const colors = useColors();
  const { formatHeight, formatShortDate } = useFormatter();
  const touch = useContext(TouchContext);
  if (touch === null) {
    return null;
  }

  const { series: line, point, x, y } = findNearestPoint(series, scale, touch);
  const text = joinDetails(
    line.name && truncateName(line.name),
    formatHeight(point.heightCm),
    formatShortDate(point.measuredAt),
  );
  const tooltipWidth = estimateTextWidth(text) + 16;
  const left = Math.max(
    TOOLTIP_MARGIN,
    Math.min(x - tooltipWidth / 2, width - tooltipWidth - TOOLTIP_MARGIN),
  );
  const topWhenAbove = y - TOOLTIP_OFFSET - TOOLTIP_HEIGHT;
  const top = topWhenAbove < TOOLTIP_MARGIN ? y + TOOLTIP_OFFSET : topWhenAbove;

  return (
    <G>
      <Line
        x1={x}
        x2={x}
        y1={y}
        y2={scale.y.range()[0]}
        stroke={colors.muted}
        strokeDasharray="2 3"
      />
      <Circle
        cx={x}
        cy={y}
        r={6}
        fill={colors.card}
        stroke={line.color}
        strokeWidth={3}
      />
      <Rect
        x={left}
        y={top}
        width={tooltipWidth}
        height={TOOLTIP_HEIGHT}
        rx={9}
        fill={colors.ink}
      />
      <ChartText
        x={left + tooltipWidth / 2}
        y={top + 18}
        textAnchor="middle"
        tone="card"
        isBold
        text={text}
      />
    </G>
  );
};

export default ChartCursor;
