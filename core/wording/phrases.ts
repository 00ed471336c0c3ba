/** Joins the parts that are present: "ринг 2 · пара №47". */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalized(phrase: string): string {
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}

export function decimal(value: number): string {
  return String(value).replace('.', ',');
}
