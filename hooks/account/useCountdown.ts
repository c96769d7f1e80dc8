import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useDependencies } from '../useDependencies';

/** Follows the clock instead of counting ticks, because timers stop while the user is in the mail app. */
export function useCountdown(initialSeconds: number) {
  const { clock } = useDependencies();
  const [now, setNow] = useState(() => clock.getNow().getTime());
  const [endTime, setEndTime] = useState(now + initialSeconds * millisecondsInSecond);

  useEffect(() => {
    const timer = setInterval(() => {
      const time = clock.getNow().getTime();
      if (now < endTime && time > now) setNow(time);
    }, millisecondsInSecond);
    return () => clearInterval(timer);
  }, [clock, now, endTime]);

  return {
    remainingSeconds: Math.max(0, Math.ceil((endTime - now) / millisecondsInSecond)),
    restartCountdown(seconds: number) {
      const startTime = clock.getNow().getTime();
      setNow(startTime);
      setEndTime(startTime + seconds * millisecondsInSecond);
    },
  };
}
