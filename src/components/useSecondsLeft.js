import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 100;

const countSecondsLeft = deadline =>
  Math.max(0, Math.ceil((deadline - Date.now()) / 1000));

/** Reads the clock rather than counting ticks, which pause in the background. */
export const useSecondsLeft = deadline => {
  const [secondsLeft, setSecondsLeft] = useState(countSecondsLeft(deadline));

  useEffect(() => {
    const interval = setInterval(
      () => setSecondsLeft(countSecondsLeft(deadline)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [deadline]);

  return secondsLeft;
};
