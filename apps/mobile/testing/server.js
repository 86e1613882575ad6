// Canned answers for the phone-only paths. The browser tests cover the rest against the real server.
import { EventEmitter } from 'node:events';
import axios, { AxiosError } from 'axios';

export const socket = Object.assign(new EventEmitter(), {
  connect: () => socket,
  disconnect: () => socket,
});

const now = new Date().toISOString();
const tomorrow = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
const slot = { start: `${tomorrow}T09:00:00.000Z`, time: '09:00', placesLeft: 1 };

export const account = {
  user: {
    id: 'ana',
    name: 'Ana Silva',
    role: 'resident',
    unitLabel: '1204',
    pushToken: null,
    prefs: {},
  },
  building: { name: 'Harbour View', now, utcOffsetMin: 0, cancelCutoffHours: 24 },
};

const service = {
  id: 'clean',
  categoryId: 'home',
  name: 'Standard clean',
  summary: '',
  description: '',
  priceNote: '$90',
  durationMin: 60,
  notePrompt: '',
  noteRequired: false,
  asksAccess: true,
  active: true,
  nextFree: { ...slot, date: tomorrow },
  lastDate: tomorrow,
};

const booking = {
  id: 'booking',
  reference: 'K7M2QX',
  recordType: 'booking',
  title: service.name,
  status: 'requested',
  start: slot.start,
  startLocal: { date: tomorrow, time: '09:00' },
  endLocal: { date: tomorrow, time: '10:00' },
  cancelBy: now,
  residentName: account.user.name,
  unreadCount: 0,
  note: '',
  photos: [],
  timeline: [
    { id: '1', action: 'create', to: 'requested', atLocal: { date: tomorrow, time: '08:00' } },
  ],
};

const answers = {
  'get /me': account,
  'get /catalogue': { categories: [], services: [service], recentServiceIds: [] },
  'get /services/clean/slots': {
    capacity: 1,
    days: [{ date: tomorrow, state: 'open', slots: [slot] }],
  },
  'post /photos': { id: 'photo' },
  'post /bookings': booking,
  'get /requests/booking': booking,
};

/** Answers by "method path". A test can put in its own answer, or `refusal(…)`, with `mockImplementationOnce`. */
export const routes = new Proxy(
  {},
  {
    get: (mocks, route) =>
      (mocks[route] ??= jest.fn(() => answers[route] ?? { items: [], nextCursor: null })),
  },
);
routes['patch /me'].mockImplementation(({ data }) => ({
  ...account,
  user: { ...account.user, ...JSON.parse(data) },
}));

export const refusal = (status, code, message) => () => {
  throw new AxiosError(message, undefined, undefined, undefined, {
    status,
    data: { code, message },
  });
};

axios.defaults.adapter = async (config) => ({
  status: 200,
  config,
  data: await routes[`${config.method} ${config.url}`](config),
});
