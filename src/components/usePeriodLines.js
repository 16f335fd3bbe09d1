import { startOfToday } from 'date-fns/startOfToday';
import { useMemo, useState } from 'react';
import { filterByPeriod, pickInitialPeriod } from '../rules/periods';

/** Holds a graph's period, and cuts each { profile, records } line to it. */
export const usePeriodLines = allLines => {
  const [chosenPeriod, setPeriod] = useState(null);
  const today = startOfToday().getTime();
  const period =
    chosenPeriod ??
    pickInitialPeriod(
      allLines.map(({ records }) => records),
      today,
    );

  const lines = useMemo(
    () =>
      allLines.map(({ profile, records }) => ({
        profile,
        records: filterByPeriod(records, period, today),
      })),
    [allLines, period, today],
  );

  return { lines, period, setPeriod };
};
