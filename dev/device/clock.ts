import { getKyivInstant, type IsoDate } from '@/domain/dates';
import type { Clock } from '@/services/device';
import type { DevStorage } from '../storage';

export const DEV_START_DATE = '2026-10-12';
const START_TIME = '10:00:00';
const OFFSET_KEY = 'clock.offsetMs';

export interface DevClock extends Clock {
  /** `time` is `HH:mm:ss` in Kyiv. */
  setDate(date: IsoDate, time?: string): void;
  advanceTime(durationMs: number): void;
  /** When true, `sleep` moves the clock forward instead of waiting. */
  isSkippingWaits: boolean;
}

/** A clock that starts on `DEV_START_DATE` and moves with `getSystemTime`. A constant function freezes it. */
export function createDevClock(storage: DevStorage, getSystemTime: () => number): DevClock {
  const getTime = () => getSystemTime() + storage.readValue(OFFSET_KEY, 0);
  const setTime = (time: number) => storage.writeValue(OFFSET_KEY, time - getSystemTime());

  const clock: DevClock = {
    isSkippingWaits: true,
    getNow: () => new Date(getTime()),
    setDate: (date, time = START_TIME) => setTime(getKyivInstant(date, time).getTime()),
    advanceTime: (durationMs) => setTime(getTime() + durationMs),
    sleep(durationMs) {
      if (clock.isSkippingWaits) clock.advanceTime(durationMs);
      return new Promise((resolve) => setTimeout(resolve, clock.isSkippingWaits ? 0 : durationMs));
    },
  };
  if (storage.readValue(OFFSET_KEY, undefined) === undefined) clock.setDate(DEV_START_DATE);
  return clock;
}
