import { clockTime, minutesOfDay, type LocalTime, type RequestSummary } from '@foyer/domain';
import { populateEvents } from 'react-native-calendars/src/timeline/Packer';

/** Minutes since midnight on the building's wall clock. */
export interface Stretch {
  from: number;
  until: number;
}

export interface Visit extends Stretch {
  request: RequestSummary;
}

export interface Block extends Visit {
  lane: number;
  laneSpan: number;
}

/** Visits that overlap one another, directly or through others, side by side in lanes. */
export interface Cluster extends Stretch {
  lanes: number;
  blocks: Block[];
}

const MINUTES_IN_DAY = 24 * 60;

/** Shorter visits are drawn this long, so that they can be read and tapped. */
const SHORTEST_DRAWN = 30;

const minutesOn = (day: string, { date, time }: LocalTime): number =>
  date < day ? 0 : date > day ? MINUTES_IN_DAY : minutesOfDay(time);

function visitsOn(day: string, requests: RequestSummary[]): Visit[] {
  return requests
    .flatMap((request) => {
      if (!request.startLocal || !request.endLocal) return [];
      const from = Math.min(minutesOn(day, request.startLocal), MINUTES_IN_DAY - SHORTEST_DRAWN);
      const until = Math.max(minutesOn(day, request.endLocal), from + SHORTEST_DRAWN);
      return { request, from, until };
    })
    .sort((a, b) => a.from - b.from || a.until - b.until);
}

// The packer reads times in the device's zone. Only their order matters here, so any date will do.
const packerTime = (minutes: number): string => `2001-01-10 ${clockTime(minutes)}`;

function packIntoLanes(visits: Visit[]): Pick<Cluster, 'lanes' | 'blocks'> {
  const packed = populateEvents(
    visits.map(({ request, from, until }) => ({
      title: request.title,
      start: packerTime(from),
      end: packerTime(until),
    })),
    { screenWidth: 1, overlapEventsSpacing: 0, rightEdgeSpacing: 0 },
  );
  const lanes = Math.round(1 / Math.min(...packed.map(({ width }) => width)));
  const blocks = packed
    .sort((a, b) => a.index - b.index)
    .map(({ index, left, width }) => ({
      ...visits[index]!,
      lane: Math.round(left * lanes),
      laneSpan: Math.round(width * lanes),
    }));
  return { lanes, blocks };
}

/** Where a day's bookings and lift slots go on its timeline, earliest first. */
export function layOutDay(day: string, requests: RequestSummary[]): Cluster[] {
  const groups: (Stretch & { visits: Visit[] })[] = [];
  for (const visit of visitsOn(day, requests)) {
    const last = groups.at(-1);
    if (last && visit.from < last.until) {
      last.visits.push(visit);
      last.until = Math.max(last.until, visit.until);
    } else {
      groups.push({ from: visit.from, until: visit.until, visits: [visit] });
    }
  }
  return groups.map(({ visits, ...stretch }) => ({ ...stretch, ...packIntoLanes(visits) }));
}
