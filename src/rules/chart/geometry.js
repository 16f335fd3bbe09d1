// A point is { x, heightCm }, sorted by x. `scale` maps both to pixels.

const roundToTenth = value => Math.round(value * 10) / 10;

/**
 * Returns pixel positions, merging points that share a pixel. The last point of
 * each pixel column is always kept, because the line continues from it.
 */
export const projectPoints = (points, scale) => {
  const xPositions = points.map(point => scale.x(point.x));
  const positions = [];
  const rowsInColumn = new Set();

  xPositions.forEach((x, index) => {
    const y = scale.y(points[index].heightCm);
    const isLastInColumn = Math.round(xPositions[index + 1]) !== Math.round(x);
    if (isLastInColumn || !rowsInColumn.has(Math.round(y))) {
      positions.push({ x: roundToTenth(x), y: roundToTenth(y) });
      rowsInColumn.add(Math.round(y));
    }
    if (isLastInColumn) {
      rowsInColumn.clear();
    }
  });
  return positions;
};

export const buildLinePath = positions =>
  `M${positions.map(({ x, y }) => `${x} ${y}`).join('L')}`;

/** One path for all dots: each is a tiny segment stroked with round caps. */
export const buildDotPath = positions =>
  positions.map(({ x, y }) => `M${x} ${y}h.01`).join('');

/** Picks each series' nearest point along x, then the nearest of those. */
export const findNearestPoint = (seriesList, scale, touch) => {
  const touchedX = scale.x.invert(touch.x);
  const candidates = seriesList.map(series => {
    const point = series.points.reduce((nearest, candidate) =>
      Math.abs(candidate.x - touchedX) <= Math.abs(nearest.x - touchedX)
        ? candidate
        : nearest,
    );
    const x = scale.x(point.x);
    const y = scale.y(point.heightCm);
    const distance = Math.hypot(x - touch.x, y - touch.y);
    return { series, point, x, y, distance };
  });
  return candidates.sort((a, b) => a.distance - b.distance)[0];
};

/** Returns labels ({ y }) top to bottom, moved to be at least `gap` apart. */
export const spreadLabels = (labels, { gap, maxY }) => {
  const sorted = [...labels].sort((a, b) => a.y - b.y);
  let nextFreeY = -Infinity;
  return sorted.map((label, index) => {
    const lowestAllowedY = maxY - gap * (sorted.length - 1 - index);
    const y = Math.min(Math.max(label.y, nextFreeY), lowestAllowedY);
    nextFreeY = y + gap;
    return { ...label, y };
  });
};
