import { useEffect, useState } from 'react';

import { useAdapters } from '../../../hooks/useAdapters';

const SECOND_MS = 1000;

/**
 * Counts down from `durationSeconds` by the clock, since timers pause in the background.
 * @param {number} durationSeconds
 * @returns {{ remainingSeconds: number, restartCountdown: () => void }}
 */
export function useCountdown(durationSeconds) {
  const { clock } = useAdapters();
  const [startTime, setStartTime] = useState(() => clock.now());
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(Math.round((currentTime - startTime) / SECOND_MS), 0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => setCurrentTime(clock.now()), SECOND_MS);
    return () => clearInterval(interval);
  }, [clock, isRunning]);

  return {
    remainingSeconds: isRunning ? durationSeconds - elapsedSeconds : 0,
    restartCountdown: () => setStartTime(clock.now()),
  };
}
