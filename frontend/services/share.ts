import { Platform, Share } from 'react-native';

export type ShareOutcome = 'offered' | 'copied' | 'unavailable';

/** Opens the system's share sheet. A browser that has none copies the link. */
export async function shareLink(title: string, link: string): Promise<ShareOutcome> {
  try {
    if (Platform.OS === 'web' && !navigator.share) {
      await navigator.clipboard.writeText(link);
      return 'copied';
    }
    // Android ignores `url`, so the link goes in the message.
    await Share.share({ title, message: `${title}\n${link}` });
    return 'offered';
  } catch (error) {
    // A browser reports a closed sheet as an error.
    return (error as Error).name === 'AbortError' ? 'offered' : 'unavailable';
  }
}
