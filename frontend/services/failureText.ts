import { Refusal } from '@boxing/core/refusal';
import { errors } from '@boxing/core/texts/ru/errors';
import type { Translate } from '@boxing/core/texts/translator';
import { HEIGHT_CM, LEAD_MINUTES, WEIGHT_KG } from '@boxing/core/vocabulary';
import { NoAnswer } from './http';

const LIMITS: Partial<Record<string, object>> = { weight: WEIGHT_KG, height: HEIGHT_CM, lead: LEAD_MINUTES };

/** Any failure, in the user's words. */
export function failureText(t: Translate, error: unknown): string {
  if (error instanceof Refusal) return t(`errors.code.${error.body.code}`);
  if (error instanceof NoAnswer) return t(error.timedOut ? 'errors.slow' : 'common.offline');
  return t('errors.code.internal');
}

/** A field's problem, as a schema or a 422 names it, in the user's words. */
export function fieldText(t: Translate, problem: string | undefined): string | undefined {
  if (problem === undefined) return undefined;
  const key = problem in errors.field ? (problem as keyof typeof errors.field) : 'invalid';
  return t(`errors.field.${key}`, { replace: LIMITS[key] });
}
