import * as z from 'zod';
import { limits } from '../limits';
import { Building, BuildingName } from './building';
import { requiredText, text } from './fields';

export const Role = z.enum(['resident', 'staff']);
export type Role = z.infer<typeof Role>;

const emailMessage = 'Enter an e-mail address like name@example.com';
export const Email = z
  .string(emailMessage)
  .trim()
  .toLowerCase()
  .max(254, emailMessage)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: emailMessage }));

const password = (min: number, whenShort: string) =>
  z
    .string(whenShort)
    .min(min, whenShort)
    .max(limits.passwordMax, `Use at most ${limits.passwordMax} characters`);
const NewPassword = password(limits.passwordMin, `Use at least ${limits.passwordMin} characters`);
const CurrentPassword = password(1, 'Enter your password');

export const PersonName = requiredText(limits.nameLength, 'Enter your name');

const Code = requiredText(40, 'Enter the code from your invite').transform((code) =>
  code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase(),
);

export const Preferences = z.object({
  requests: z.boolean(),
  community: z.boolean(),
  announcements: z.boolean(),
});
export type Preferences = z.infer<typeof Preferences>;

export const User = z.object({
  id: z.string(),
  buildingId: z.string(),
  apartmentId: z.string().nullable(),
  unitLabel: z.string().nullable(),
  settlementDate: z.string().nullable(),
  role: Role,
  isAdmin: z.boolean(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  active: z.boolean(),
  prefs: Preferences,
  pushToken: z.string().nullable(),
});
export type User = z.infer<typeof User>;

export const Account = z.object({ user: User, building: Building });
export type Account = z.infer<typeof Account>;

export const Session = Account.extend({ token: z.string() });
export type Session = z.infer<typeof Session>;

export const LoginInput = z.object({ email: Email, password: CurrentPassword });
export type LoginInput = z.input<typeof LoginInput>;

export const CodeInput = z.object({ code: Code });
export type CodeInput = z.input<typeof CodeInput>;

export const CodePreview = z.object({
  kind: z.enum(['invite', 'reset']),
  email: z.string(),
  buildingName: z.string(),
  unitLabel: z.string().nullable(),
});
export type CodePreview = z.infer<typeof CodePreview>;

export const RedeemInput = CodeInput.extend({ password: NewPassword, name: PersonName.optional() });
export type RedeemInput = z.input<typeof RedeemInput>;

export const SetupState = z.object({ needed: z.boolean(), timezones: z.array(z.string()) });
export type SetupState = z.infer<typeof SetupState>;

export const SetupInput = z.object({
  token: requiredText(200, 'Open the set-up link that the server printed'),
  buildingName: BuildingName,
  timezone: requiredText(64, "Choose the building's time zone"),
  name: PersonName,
  email: Email,
  password: NewPassword,
});
export type SetupInput = z.input<typeof SetupInput>;

export const ProfilePatch = z
  .object({
    name: PersonName,
    /** An empty text or null removes the number. */
    phone: text(30)
      .regex(/^(\+?[\d\s().-]{3,})?$/, 'Enter a phone number like 0412 345 678')
      .nullable(),
    prefs: Preferences.partial(),
    pushToken: text(500).nullable(),
  })
  .partial();
export type ProfilePatch = z.input<typeof ProfilePatch>;

export const PasswordChange = z.object({ currentPassword: CurrentPassword, password: NewPassword });
export type PasswordChange = z.input<typeof PasswordChange>;
