import * as z from 'zod';
import { Email, Role } from './accounts';
import { Id, IsoDate, LocalTime, requiredText, SearchQuery } from './fields';

const UnitLabel = requiredText(20, 'Enter the unit, like 1204');

export const Apartment = z.object({
  id: z.string(),
  unitLabel: z.string(),
  settlementDate: z.string().nullable(),
  residents: z.array(z.object({ id: z.string(), name: z.string() })),
  openInvites: z.number(),
});
export type Apartment = z.infer<typeof Apartment>;

export const ApartmentInput = z.object({ unitLabel: UnitLabel, settlementDate: IsoDate.nullish() });
export type ApartmentInput = z.input<typeof ApartmentInput>;

export const ApartmentPatch = ApartmentInput.partial();

export const InviteInput = z
  .object({
    email: Email,
    role: Role.default('resident'),
    isAdmin: z.boolean().default(false),
    apartmentId: Id.nullish(),
    /** In place of `apartmentId`. A unit that isn't there yet is added. */
    unitLabel: UnitLabel.optional(),
    /** Needed for an occupied apartment: true moves its household out, false joins it. */
    newHousehold: z.boolean().optional(),
  })
  .superRefine(({ role, isAdmin, apartmentId, unitLabel }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const hasApartment = Boolean(apartmentId ?? unitLabel);
    if (role === 'resident' && !hasApartment) refuse('unitLabel', 'A resident needs an apartment');
    if (role === 'resident' && isAdmin) refuse('isAdmin', 'Only staff can be admins');
    if (role === 'staff' && hasApartment) refuse('apartmentId', 'Staff have no apartment');
  });
export type InviteInput = z.input<typeof InviteInput>;

export const Invite = z.object({
  id: z.string(),
  code: z.string(),
  email: z.string(),
  role: Role,
  isAdmin: z.boolean(),
  apartmentId: z.string().nullable(),
  unitLabel: z.string().nullable(),
  expiresAt: z.string(),
  expiresLocal: LocalTime,
  expired: z.boolean(),
});
export type Invite = z.infer<typeof Invite>;

export const ResetCode = z.object({ code: z.string() });
export type ResetCode = z.infer<typeof ResetCode>;

/** An account as the desk sees it. */
export const Person = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  role: Role,
  isAdmin: z.boolean(),
  apartmentId: z.string().nullable(),
  unitLabel: z.string().nullable(),
  active: z.boolean(),
  movedOut: z.boolean(),
});
export type Person = z.infer<typeof Person>;

export const PeopleQuery = SearchQuery.extend({
  role: Role.optional(),
  state: z.enum(['active', 'inactive']).optional(),
});
export type PeopleQuery = z.infer<typeof PeopleQuery>;
