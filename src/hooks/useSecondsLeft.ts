import { useEffect, useState } from 'react';

// Several ticks a second keep the display from skipping a number.
const TICK_INTERVAL_MS = 250;

function calculateSecondsLeft(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
}

/** Counts down from timestamps, so that it is right again as soon as the app returns from the background. */
export function useSecondsLeft(deadlineMs: number): number {
  const [secondsLeft, setSecondsLeft] = useState(() => calculateSecondsLeft(deadlineMs));
  useEffect(() => {
    const interval = setInterval(() => setSecondsLeft(calculateSecondsLeft(deadlineMs)), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [deadlineMs]);
  return secondsLeft;
}
