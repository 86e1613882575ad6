/** The first part of every query key, so that a write or an event can refresh a whole family. */
export const keys = {
  account: ['account'],
  catalogue: ['catalogue'],
  /** Free service slots and lift slots. */
  slots: ['slots'],
  /** Every list of requests: the resident's, the queue, the calendar, misfits. */
  requestLists: ['requests'],
  request: (id: string) => ['request', id],
  thread: (id: string) => ['thread', id],
  inbox: ['inbox'],
  community: ['community'],
  announcements: ['announcements'],
  /** Apartments, invites and people. */
  directory: ['directory'],
};
