import {
  weekdays,
  type BookingInput,
  type RequestDetail,
  type Service,
  type ServiceInput,
  type Session,
  type User,
} from '@foyer/domain';
import sharp from 'sharp';
import { addBuilding } from '../features/accounts';
import { clientFor, type Client } from './client';
import type { TestServer } from './server';

export interface Person extends Client {
  id: string;
  name: string;
  email: string;
  password: string;
  token: string;
  user: User;
}

type Identity = { name?: string; email?: string };
type ServiceOptions = Partial<Omit<ServiceInput, 'schedule'>> & {
  schedule?: Partial<ServiceInput['schedule']>;
};

export interface TestBuilding {
  id: string;
  admin: Person;
  /** Joins whoever lives in the unit, unless `newHousehold` moves them out. */
  addResident(
    options?: Identity & { unit?: string; settlementDate?: string; newHousehold?: boolean },
  ): Promise<Person>;
  addStaff(options?: Identity & { isAdmin?: boolean }): Promise<Person>;
  /** By default an hour long, on the hour, from 09:00 to 17:00 every day, with no notice. */
  addService(options?: ServiceOptions): Promise<Service>;
}

const password = 'correct horse battery';

let serial = 100;
const uniqueEmail = (role: string): string => `${role}${++serial}@example.test`;

export const everyDay = (opens: string, closes: string): Service['schedule']['weeklyHours'] =>
  Object.fromEntries(weekdays.map((day) => [day, [[opens, closes]]]));

export const personFrom = ({ url }: TestServer, { token, user }: Session): Person => ({
  ...clientFor(url, token),
  id: user.id,
  name: user.name,
  email: user.email,
  password,
  token,
  user,
});

export async function createBuilding(
  server: TestServer,
  { name = 'Harbour House', timezone = 'Australia/Sydney', adminName = 'Alex Morgan' } = {},
): Promise<TestBuilding> {
  const redeem = async (code: string, personName: string): Promise<Person> =>
    personFrom(
      server,
      await server.anonymous.post('/auth/redeem-invite', { code, password, name: personName }),
    );
  const admin = await redeem(
    await addBuilding(server.context, { name, timezone, adminEmail: uniqueEmail('admin') }),
    adminName,
  );

  return {
    id: admin.user.buildingId,
    admin,

    async addResident({
      name = 'Priya Nair',
      email = uniqueEmail('resident'),
      unit = String(++serial),
      settlementDate,
      newHousehold = false,
    } = {}) {
      const { code, apartmentId } = await admin.post('/invites', {
        email,
        unitLabel: unit,
        newHousehold,
      });
      if (settlementDate) await admin.patch(`/apartments/${apartmentId}`, { settlementDate });
      return redeem(code, name);
    },

    async addStaff({ name = 'Sam Lee', email = uniqueEmail('staff'), isAdmin = false } = {}) {
      const { code } = await admin.post('/invites', { email, role: 'staff', isAdmin });
      return redeem(code, name);
    },

    async addService({ schedule, categoryId, ...fields } = {}) {
      categoryId ??= (
        (await admin.get('/categories')).items[0] ??
        (await admin.post('/categories', { name: 'Home cleaning', icon: 'broom' }))
      ).id;
      return admin.post('/services', {
        categoryId,
        name: 'Standard clean',
        description: 'Kitchen, bathrooms and floors.',
        priceNote: 'From $95',
        durationMin: 60,
        schedule: {
          weeklyHours: everyDay('09:00', '17:00'),
          stepMin: fields.durationMin ?? 60,
          noticeMin: 0,
          ...schedule,
        },
        ...fields,
      });
    },
  };
}

/** With no `start`, books the service's next free time. */
export async function book(
  person: Client,
  service: { id: string },
  start?: string,
  extras: Partial<BookingInput> = {},
): Promise<RequestDetail> {
  start ??= (await person.get('/catalogue')).services.find(({ id }: Service) => id === service.id)
    .nextFree.start;
  return person.post('/bookings', { serviceId: service.id, start, access: 'home', ...extras });
}

export const setStatus = (
  person: Client,
  { id, status, version }: RequestDetail,
  to: RequestDetail['status'],
  reason?: string,
): Promise<RequestDetail> =>
  person.post(`/requests/${id}/status`, { from: status, to, version, reason });

export const samplePhoto = (width = 800, height = 600): Promise<Buffer> =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
