import type { Language } from '@boxing/core/vocabulary';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

/** A browser with no voices at all never answers. */
export async function hasKazakhVoice(): Promise<boolean> {
  const voices = await getAvailableVoicesAsync().catch(() => []);
  return voices.some(({ language }) => /^kk/i.test(language));
}

/** The language goes without a region: Android would take "ru-RU" for an unknown one and use its default. */
export function say(text: string, language: Language): void {
  speak(text, { language });
}

export function hush(): void {
  stop().catch(() => undefined);
}
