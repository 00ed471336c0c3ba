/** Days as people in Kazakhstan type and read them: 12.03.2012. */

/** "12.03.2012", "2/3/2012" and a keypad's "12032012" give the ISO day. Anything else comes back trimmed. */
export function dayFromTyped(typed: string): string {
  const text = typed.trim();
  const [, day, month, year] =
    /^(\d\d?)[\s.,/-]+(\d\d?)[\s.,/-]+(\d{4})\s*(?:[гж]?\.?)$/.exec(text) ??
    /^(\d\d)(\d\d)(\d{4})$/.exec(text) ??
    [];
  return day && month ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : text;
}

export function typedFromDay(day: string): string {
  return day.split('-').reverse().join('.');
}
