import { z } from 'zod';
import { REPORT_ACTIONS, ROLES, SECTIONS } from '../permissions.js';
import { createTextSchema, emailSchema, idSchema } from '../schemas.js';

// Omits 0, 1, I, L and O, which are easy to mistake for each other.
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;
const MAX_INVITE_ADDRESS_COUNT = 50;
export const MAX_INVITE_COUNT_PER_DAY = 200;

export const displayNameSchema = createTextSchema(60, 'Enter your name');
export const organizationNameSchema = createTextSchema(80, 'Enter your studio’s name');
export const signInCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'Enter the 6-digit code');

export const inviteCodeSchema = z
  .string()
  .max(40, 'An invite code has 8 letters and digits')
  .transform(code => code.replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().regex(/^[A-Z0-9]{8}$/, 'An invite code has 8 letters and digits'));

export const accessSchema = z.strictObject({
  role: z.enum(ROLES),
  sections: z.array(z.enum(SECTIONS)).max(SECTIONS.length),
  projectIds: z.union([
    z.literal('all'),
    z.array(idSchema).max(1000, 'Choose at most 1,000 projects, or all projects'),
  ]),
  reportActions: z.array(z.enum(REPORT_ACTIONS)).max(REPORT_ACTIONS.length),
});

export const inviteAddressesSchema = z
  .array(emailSchema)
  .max(MAX_INVITE_ADDRESS_COUNT, `Invite at most ${MAX_INVITE_ADDRESS_COUNT} people at a time`);

/** Finds the addresses in pasted text, such as "Asha <asha@studio.in>; kabir@studio.in". */
export const pastedAddressesSchema = z
  .string()
  .max(20000, `Invite at most ${MAX_INVITE_ADDRESS_COUNT} people at a time`)
  .transform((text, context) => {
    const entries = text
      .replace(/(?<=^|[\s,;])(?:"[^"]*"\s*|[^<>,;\n@"]{0,80})<([^<>]*)>/g, ' $1 ')
      .split(/[\s,;]+/)
      .filter(Boolean);
    const invalidEntry = entries.find(entry => !emailSchema.safeParse(entry).success);
    if (invalidEntry) {
      context.addIssue(`“${invalidEntry.slice(0, 60)}” isn’t an email address`);
    }
    return [...new Set(entries.map(entry => entry.toLowerCase()))];
  })
  .pipe(inviteAddressesSchema);

export function getDefaultAccess(role) {
  if (role === 'member') {
    const sections = ['team_log', 'schedules', 'work_hours'];
    return { role, sections, projectIds: [], reportActions: [] };
  }
  return { role, sections: SECTIONS, projectIds: 'all', reportActions: REPORT_ACTIONS };
}
