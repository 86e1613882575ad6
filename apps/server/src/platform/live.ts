import type { ServerEvents } from '@foyer/domain';
import type { Actor } from './actor';

export const rooms = {
  session: (id: string): string => `session:${id}`,
  user: (id: string): string => `user:${id}`,
  household: (id: string): string => `household:${id}`,
  staff: (buildingId: string): string => `staff:${buildingId}`,
  record: (id: string): string => `record:${id}`,
  sideOf: ({ householdId, building }: Actor): string =>
    householdId ? rooms.household(householdId) : rooms.staff(building.id),
};

/** The features' view of the sockets. A socket in several of the rooms hears an event once. */
export interface Live {
  emit<Event extends keyof ServerEvents>(
    to: string[],
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void;
  disconnect(from: string[]): void;
}

/** For commands that run outside the server. */
export const noSockets: Live = { emit: () => {}, disconnect: () => {} };
