import * as z from 'zod';
import { limits } from './limits';

/** Every way the API refuses a call. A refusal may replace the message with a more exact one. */
export const errors = {
  invalid_input: { status: 400, message: 'Check the marked fields' },
  unsupported_photo: { status: 400, message: 'Photos must be JPEG, PNG or WebP' },
  photo_missing: { status: 400, message: 'A photo is no longer on the server. Upload it again' },

  signed_out: { status: 401, message: 'Sign in to continue' },
  wrong_credentials: { status: 401, message: 'Wrong e-mail or password' },

  inactive: { status: 403, message: 'Account inactive, contact concierge' },
  forbidden: { status: 403, message: "Your account can't do this" },
  setup_closed: { status: 403, message: 'This set-up link no longer works' },

  not_found: { status: 404, message: "This doesn't exist, or isn't yours to see" },
  invite_unknown: { status: 404, message: 'Code not recognised. Check it with the concierge' },

  invite_used: { status: 409, message: 'Invite already used' },
  invite_expired: {
    status: 409,
    message: 'This code has expired. Ask the concierge for a new one',
  },
  email_in_use: { status: 409, message: 'An active account already uses this e-mail address' },
  name_in_use: { status: 409, message: 'This name is already in use' },
  household_unclear: {
    status: 409,
    message: 'This apartment is occupied. Say whether the new resident joins or replaces them',
  },
  last_admin: { status: 409, message: "The last active admin can't be deactivated" },
  moved_out: { status: 409, message: 'This household has moved out. Send a new invite instead' },
  category_in_use: { status: 409, message: 'Move its services to another category first' },
  service_archived: { status: 409, message: 'This service is no longer offered' },
  slot_taken: { status: 409, message: 'Slot just taken' },
  slot_past: { status: 409, message: 'That time has passed. Pick a later one' },
  slot_too_soon: { status: 409, message: 'That time is now too soon. Pick a later one' },
  slot_too_far: { status: 409, message: "That date can't be booked yet. Pick an earlier one" },
  slot_not_offered: { status: 409, message: "That time isn't offered. Pick another" },
  already_booked: { status: 409, message: 'You already hold this service at that time' },
  too_many_unconfirmed: {
    status: 409,
    message: `Your household has ${limits.unconfirmedBookings} bookings waiting for the concierge. Wait for an answer, or cancel one`,
  },
  lift_selection: { status: 409, message: "Those lift slots can't be reserved together" },
  stale_request: { status: 409, message: 'This request has changed since you last saw it' },
  move_not_allowed: { status: 409, message: "This request can't be changed in that way now" },
  past_cutoff: { status: 409, message: 'It is too close to the start. Ask the concierge' },
  not_settled: { status: 409, message: 'Defects can be reported once the apartment has settled' },
  signup_closed: { status: 409, message: 'Signup closed when the event started' },
  capacity_below_going: { status: 409, message: 'More people than that are already going' },
  key_reused: { status: 409, message: 'This was already sent, with different details' },

  too_large: { status: 413, message: 'That is too large to send' },
  rate_limited: { status: 429, message: 'Too many attempts. Try again in a few minutes' },

  internal: { status: 500, message: 'Something went wrong on the server. Try again' },
  unavailable: { status: 503, message: "The server can't reach its database. Try again shortly" },
} as const satisfies Record<string, { status: number; message: string }>;

export type ErrorCode = keyof typeof errors;

export const ErrorBody = z.object({
  code: z.enum(Object.keys(errors) as ErrorCode[]),
  message: z.string(),
  /** Messages by the dotted path of the field that they belong beside. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The record that an earlier call made, for `key_reused` and `already_booked`. */
  recordId: z.string().optional(),
});
export type ErrorBody = z.infer<typeof ErrorBody>;
