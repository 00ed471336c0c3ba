/** Every way in which the API says no, with its HTTP status. The app translates the code. */
export const REFUSAL_STATUS = {
  malformed: 400,
  unauthorized: 401,
  forbidden: 403,
  coach_not_approved: 403,
  not_found: 404,
  bout_hidden: 409,
  bout_changed: 409,
  reopen_first: 409,
  has_results: 409,
  id_taken: 409,
  different_boxer: 409,
  already_claimed: 409,
  already_entered: 409,
  entries_locked: 409,
  identity_locked: 409,
  too_many_follows: 409,
  too_many_photos: 409,
  too_large: 413,
  unsupported_type: 415,
  invalid: 422,
  wrong_code: 422,
  wrong_birth_date: 422,
  not_an_image: 422,
  locked: 429,
  resend_too_soon: 429,
  too_many_claims: 429,
  too_many_requests: 429,
  internal: 500,
  sign_in_unavailable: 503,
  messenger_failed: 503,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export interface RefusalBody {
  code: RefusalCode;
  /** In English, for programmers and operators. */
  message: string;
  /** By dotted path (`athletes.0.declaredWeightKg`): a key of `errors.field`, or an English sentence. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  attemptsLeft?: number;
  /** With `reopen_first`: the bout that stands in the way. */
  boutId?: string;
  boutNumber?: number | null;
}

export class Refusal extends Error {
  readonly body: RefusalBody;

  constructor(code: RefusalCode, message: string, details: Omit<RefusalBody, 'code' | 'message'> = {}) {
    super(message);
    this.body = { code, message, ...details };
  }
}

const MAX_NAMED_FIELDS = 50;

/** A 422 that names each place, given as pairs of path and problem. */
export function invalidFields(problems: [path: string, problem: string][]): Refusal {
  const named = problems.slice(0, MAX_NAMED_FIELDS);
  const message = named.map(([path, problem]) => `${path || 'body'}: ${problem}`).join('; ');
  return new Refusal('invalid', `Invalid input. ${message}`, { fields: Object.fromEntries(named.reverse()) });
}

export function found<T>(value: T | null | undefined, what: string): T {
  if (value === null || value === undefined) throw new Refusal('not_found', `No such ${what}.`);
  return value;
}
