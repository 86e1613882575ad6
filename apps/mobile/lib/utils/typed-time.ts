import { clockTime } from '@foyer/domain';

/** Reads "9", "930", "9.30" or "5 pm" as `HH:mm`. Anything else is left for validation to explain. */
export function readTypedTime(typed: string): string {
  const [, hour, minute = '0', half] =
    /^(\d{1,2})(?:[:.,h ]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/i.exec(typed.trim()) ?? [];
  if (!hour || Number(hour) > (half ? 12 : 24)) return typed;
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  return clockTime(hours * 60 + Number(minute));
}
