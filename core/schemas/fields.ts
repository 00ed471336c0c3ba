import { z } from 'zod';
import { HEIGHT_CM, WEIGHT_KG } from '../vocabulary';

/** A rule that a person can break in a form gives a key of `errors.field` as its message. */

export const id = z.string().regex(/^[A-Za-z0-9_-]{1,64}$/, 'id');
export const idParams = z.object({ id });
export const day = z.iso.date('date').refine((value) => value >= '1900' && value < '2200', 'date');
export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time');
export const utcOffset = z.string().regex(/^[+-](0\d|1[0-4]):[0-5]\d$/, 'offset');
export const instant = z.string().meta({ format: 'date-time' });

export function optionalText(max: number): z.ZodString {
  return z
    .string('required')
    .trim()
    .max(max, 'too_long')
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'unprintable');
}

export function text(max: number): z.ZodString {
  return optionalText(max).min(1, 'required');
}

/** A number, or one as people type it: "42,5". */
function typedNumber<T extends z.ZodNumber>(schema: T) {
  return z.preprocess(
    (value: number | string) =>
      typeof value === 'string' && /^\s*\d+([.,]\d+)?\s*$/.test(value)
        ? Number(value.replace(',', '.'))
        : value,
    schema,
  );
}

export const weightKg = typedNumber(
  z.number('weight').min(WEIGHT_KG.min, 'weight').max(WEIGHT_KG.max, 'weight'),
);
export const heightCm = typedNumber(
  z.int('height').min(HEIGHT_CM.min, 'height').max(HEIGHT_CM.max, 'height'),
);
