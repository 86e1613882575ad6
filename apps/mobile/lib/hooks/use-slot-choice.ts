import { addDays, type CatalogueService, type SlotDay, type SlotDays } from '@foyer/domain';
import { useState } from 'react';
import { monthStart, weekStart } from '../utils/months';
import { useSlots } from './use-catalogue';
import { useToday } from './use-clock';
import type { Loadable } from './use-paged';

export type PickedSlot = NonNullable<CatalogueService['nextFree']>;

export interface SlotChoice {
  picked: PickedSlot | undefined;
  pick: (slot: PickedSlot) => void;
  /** The date whose times are listed, and those times. */
  date: string;
  setDate: (date: string) => void;
  times: Loadable<SlotDays>;
  /** A date in the week or month on show, which can be paged away from `date`. */
  shown: string;
  setShown: (date: string) => void;
  dayOf: (date: string) => SlotDay | undefined;
  lastDate: string;
  nextFree: PickedSlot | null;
  /** The free times closest to the picked one, once that is no longer free. */
  alternatives: PickedSlot[] | undefined;
}

interface Options {
  service: Pick<CatalogueService, 'id' | 'nextFree' | 'lastDate'>;
  picked: PickedSlot | undefined;
  onPick: (slot: PickedSlot) => void;
  /** The booking that is being moved. */
  moving?: { id: string; date: string };
}

/** The six weeks that cover a date's month, so that paging within it needs no request. */
function weeksAround(date: string): { from: string; to: string } {
  const from = weekStart(monthStart(date));
  return { from, to: addDays(from, 41) };
}

function alternativesTo(picked: PickedSlot, days: SlotDay[]): PickedSlot[] | undefined {
  const free = days.flatMap(({ date, slots }) =>
    slots.map(({ start, time }) => ({ start, date, time })),
  );
  if (free.some(({ start }) => start === picked.start)) return undefined;
  const distance = ({ start }: PickedSlot): number =>
    Math.abs(Date.parse(start) - Date.parse(picked.start));
  return free
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, 3)
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}

/** Choosing a time for a service, against slots that stay fresh while the screen is open. */
export function useSlotChoice({ service, picked, onPick, moving }: Options): SlotChoice {
  const today = useToday();
  const [tapped, setTapped] = useState<string>();
  const [paged, setPaged] = useState<string>();
  const date =
    [tapped, picked?.date, moving?.date, service.nextFree?.date].find(
      (day) => day && day >= today,
    ) ?? today;
  const shown = paged ?? date;

  // These are one query, unless the person has paged to another month.
  const movingId = moving?.id;
  const times = useSlots(service.id, { ...weeksAround(date), movingId });
  const onShow = useSlots(service.id, { ...weeksAround(shown), movingId });
  const aroundPicked = useSlots(service.id, { ...weeksAround(picked?.date ?? date), movingId });
  const known = [...(times.data?.days ?? []), ...(onShow.data?.days ?? [])];

  function setDate(day: string): void {
    setTapped(day);
    setPaged(day);
  }

  return {
    picked,
    pick(slot) {
      setDate(slot.date);
      onPick(slot);
    },
    date,
    setDate,
    times,
    shown,
    setShown: setPaged,
    dayOf: (wanted) => known.find((day) => day.date === wanted),
    lastDate: service.lastDate,
    nextFree: service.nextFree,
    alternatives: picked && aroundPicked.data && alternativesTo(picked, aroundPicked.data.days),
  };
}
