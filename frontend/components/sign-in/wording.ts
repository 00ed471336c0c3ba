/** "+7 701 234 56 78", which never breaks across lines. */
export function spacedPhone(phone: string): string {
  return phone.replace(/^(\+7)(\d{3})(\d{3})(\d\d)(\d\d)$/, ['$1', '$2', '$3', '$4', '$5'].join('\u00a0'));
}

/** "14:05" */
export function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
