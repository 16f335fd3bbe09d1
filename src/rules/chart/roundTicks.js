/** Returns the multiples, within the domain, of the smallest step that fits. */
export const getRoundTicks = ([start, end], steps, maxIntervalCount) => {
  const step =
    steps.find(candidate => (end - start) / candidate <= maxIntervalCount) ??
    steps.at(-1);
  const ticks = [];
  for (let tick = Math.ceil(start / step) * step; tick <= end; tick += step) {
    ticks.push(tick);
  }
  return ticks;
};
