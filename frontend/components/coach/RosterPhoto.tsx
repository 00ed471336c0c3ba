import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { backendUrl } from '../../services/address';
import { bearer } from '../../services/http';
import { useAccount } from '../../store/account';
import { useLook } from '../theme';

/** Until a boxer is public, the photo needs the coach's token. It is never written to the phone's disk. */
export function RosterPhoto({ url, size }: { url: string; size: number }): ReactNode {
  const { tw } = useLook();
  const token = useAccount((account) => account.token);
  return (
    <Image
      source={url.startsWith('/') ? { uri: backendUrl(url), headers: bearer(token) } : url}
      recyclingKey={url}
      cachePolicy="memory"
      accessibilityLabel=""
      style={[tw`rounded-[14px] bg-line`, { width: size, height: size }]}
    />
  );
}
