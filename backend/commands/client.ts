import { Refusal, type RefusalBody } from '@boxing/core/refusal';

export type Call = <T = unknown>(method: string, path: string, body?: unknown) => Promise<T>;

/** Calls a running server's `/api` as the holder of `key`. A refusal is thrown as a `Refusal`. */
export function connect(address: string, key: string): Call {
  return async <T>(method: string, path: string, body?: unknown): Promise<T> => {
    const response = await fetch(new URL(`/api${path}`, address), {
      method,
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const reply = await response.json();
    if (response.ok) return reply as T;
    const { code, message, ...details } = reply as RefusalBody;
    throw new Refusal(code, message, details);
  };
}
