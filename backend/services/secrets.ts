import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

/** Starts with a letter, so that a command line never takes it for an option. */
export function newId(): string {
  return `n${randomBytes(12).toString('base64url')}`;
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashOf(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

export function matchesHash(secret: string, hash: string): boolean {
  return timingSafeEqual(Buffer.from(hashOf(secret)), Buffer.from(hash));
}
