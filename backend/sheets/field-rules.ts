import { HEIGHT_CM, WEIGHT_KG } from '@boxing/core/vocabulary';

/** The shared schemas name a broken rule by a key, which the app translates. These are for the terminal. */
const RULES = new Map([
  ['required', 'is missing.'],
  ['too_long', 'is too long.'],
  ['unprintable', 'holds a character that cannot be shown. Type it again.'],
  ['id', 'is not an id, which is up to 64 Latin letters, digits, - and _.'],
  ['date', 'is not a date such as 2027-03-12.'],
  ['time', 'is not a time such as 14:05.'],
  ['offset', 'is not an offset such as +05:00.'],
  ['phone', 'is not a +7 number such as +7 701 234 56 78.'],
  ['weight', `is not a weight from ${WEIGHT_KG.min} to ${WEIGHT_KG.max} kg.`],
  ['height', `is not a whole height from ${HEIGHT_CM.min} to ${HEIGHT_CM.max} cm.`],
]);

export function ruleText(problem: string): string {
  return RULES.get(problem) ?? problem;
}
