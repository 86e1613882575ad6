import { MINUTE } from '@foyer/domain';
import { create } from 'zustand';
import { useSessionStore } from '../stores/session-store';

const useDeviceTime = create(() => Date.now());

/** Keeps the screens' idea of the time moving. Returns the function that stops it. */
export function startClock(): () => void {
  const tick = (): void => useDeviceTime.setState(Date.now());
  const timer = setInterval(tick, 10_000);
  const unsubscribe = useSessionStore.subscribe(tick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

const useSkew = (): number => useSessionStore((session) => session.clockSkew);
const useOffsetMin = (): number =>
  useSessionStore((session) => session.account?.building.utcOffsetMin ?? 0);

/** The server's time, whatever this device's clock says. */
export const useNow = (): number => useDeviceTime() + useSkew();

/** How long ago this device's clock read `time`. */
export const useElapsedSince = (time: number): number => useDeviceTime() - time;

/** Today's date in the building. */
export function useToday(): string {
  const shift = useSkew() + useOffsetMin() * MINUTE;
  return useDeviceTime((time) => new Date(time + shift).toISOString().slice(0, 10));
}

/** "building time", for a device that is in another zone. */
export function useZoneNote(): string | null {
  const skew = useSkew();
  const deviceOffsetMin = useDeviceTime((time) => -new Date(time + skew).getTimezoneOffset());
  return useOffsetMin() === deviceOffsetMin ? null : 'building time';
}
