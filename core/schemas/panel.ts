import { z } from 'zod';
import { ENTRY_STATUSES, LEVELS, SEXES } from '../vocabulary';
import { phone } from './account';
import { id } from './fields';
import { clubFields, entryFields } from './organizer';
import { categorySchema, cornerSchema } from './public';

/** The organizer's work with people: clubs, coaches, entries, ring staff and claims. */

export const clubPutSchema = clubFields.omit({ id: true }).partial({ city: true, federation: true });
export const panelClubListSchema = z.object({ clubs: z.array(clubFields) });

export const coachApprovalSchema = z.object({ phone, clubId: id, approved: z.boolean() });
export const panelCoachSchema = z.object({
  phone: z.string(),
  clubId: z.string(),
  club: clubFields,
  approved: z.boolean(),
});
export const panelCoachListSchema = z.object({ coaches: z.array(panelCoachSchema) });

/** An entry as its club and the organizer see it. */
export const entrySchema = z.object({
  tournamentId: z.string(),
  boxerId: z.string(),
  boxer: cornerSchema.extend({ birthDate: z.string(), sex: z.enum(SEXES) }),
  categoryId: z.string().nullable(),
  category: categorySchema.nullable(),
  declaredWeightKg: z.number(),
  weighedKg: z.number().nullable(),
  level: z.enum(LEVELS),
  status: z.enum(ENTRY_STATUSES),
});
export const panelEntryListSchema = z.object({ entries: z.array(entrySchema) });

/** A `weighedKg` without a `status` makes the entry `weighed`. */
export const entryPatchSchema = entryFields.omit({ boxerId: true }).partial();

export const staffAppointmentSchema = z.object({ phone, tournamentId: id, approved: z.boolean() });
export const staffListSchema = z.object({
  staff: z.array(z.object({ phone: z.string(), tournamentId: z.string() })),
});

export const claimListSchema = z.object({
  claims: z.array(z.object({ phone: z.string(), boxerId: z.string(), boxer: cornerSchema })),
});

export type ClubPut = z.infer<typeof clubPutSchema>;
export type CoachApproval = z.infer<typeof coachApprovalSchema>;
export type PanelCoach = z.infer<typeof panelCoachSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type EntryPatch = z.infer<typeof entryPatchSchema>;
export type StaffAppointment = z.infer<typeof staffAppointmentSchema>;
export type StaffList = z.infer<typeof staffListSchema>;
export type ClaimList = z.infer<typeof claimListSchema>;
