import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { ALERT_TYPES, LANGUAGES, LEAD_MINUTES, ROLES, SIGN_IN_CODE, THEMES } from '../vocabulary';
import { id, instant, text } from './fields';
import { boxerRowSchema, clubSchema } from './public';

/** A +7 number typed any usual way, given back in E.164. */
export const phone = z
  .string('phone')
  .max(40, 'phone')
  .transform((typed, context) => {
    const parsed = parsePhoneNumberFromString(typed, 'KZ');
    if (parsed && /^\+7\d{10}$/.test(parsed.number)) return parsed.number as string;
    context.addIssue({ code: 'custom', message: 'phone' });
    return z.NEVER;
  });

const code = z
  .string('code')
  .max(40, 'code')
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`), 'code');

export const codeRequestSchema = z.object({ phone, lang: z.enum(LANGUAGES).optional() });
export const codeSentSchema = z.object({ resendInSeconds: z.int(), validSeconds: z.int() });
export const verifySchema = codeRequestSchema.extend({ code });

const preferences = z.object({
  lang: z.enum(LANGUAGES),
  theme: z.enum(THEMES),
  leadMinutes: z.int('lead').min(LEAD_MINUTES.min, 'lead').max(LEAD_MINUTES.max, 'lead'),
  alertTypes: z.array(z.enum(ALERT_TYPES)).max(ALERT_TYPES.length),
  /** Whether alerts also go through the messenger that carries the sign-in code. */
  messengerAlerts: z.boolean(),
});

export const preferencesPatchSchema = preferences.partial();

export const meSchema = preferences.extend({
  id: z.string(),
  phone: z.string(),
  role: z.enum(ROLES),
  /** False until the user has picked a role; until then the role is `spectator`. */
  roleChosen: z.boolean(),
  clubId: z.string().nullable(),
  club: clubSchema.nullable(),
  coachApproved: z.boolean(),
  boxerId: z.string().nullable(),
  staffTournamentIds: z.array(z.string()),
  /** Whether the operator's gateway carries alerts at all. */
  messengerAvailable: z.boolean(),
});

export const signedInSchema = z.object({ token: z.string(), me: meSchema });
export const deviceSchema = z.object({ pushToken: text(200) });
export const followSchema = z.object({ boxerId: id });
export const followListSchema = z.object({ follows: z.array(boxerRowSchema) });

export const noticeSchema = z.object({
  id: z.string(),
  type: z.enum(ALERT_TYPES),
  /** What the alert opens: the bout, or else the category's bracket. A test alert has neither. */
  boutId: z.string().nullable(),
  tournamentId: z.string().nullable(),
  categoryId: z.string().nullable(),
  sentAt: instant,
  text: z.string(),
  read: z.boolean(),
  /** Alerts that one write raised share a batch, and make one sound. */
  batch: z.string(),
});

export const inboxSchema = z.object({ notifications: z.array(noticeSchema), unread: z.int() });
/** Marks these alerts as read, or all of them when `ids` is left out. */
export const markReadSchema = z.object({ ids: z.array(id).max(200).optional() });

export type Me = z.infer<typeof meSchema>;
export type PreferencesPatch = z.infer<typeof preferencesPatchSchema>;
export type CodeSent = z.infer<typeof codeSentSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
export type Notice = z.infer<typeof noticeSchema>;
export type Inbox = z.infer<typeof inboxSchema>;
