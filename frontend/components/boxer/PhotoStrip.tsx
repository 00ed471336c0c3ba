import type { BoxerCard } from '@boxing/core/schemas/public';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { backendUrl } from '../../services/address';
import { Caption, Sheet, Strip, Touch } from '../kit';
import { useLook } from '../theme';

export function PhotoStrip({ boxer: { photoUrls } }: { boxer: BoxerCard }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const [open, setOpen] = useState<string | null>(null);
  if (photoUrls.length === 0) return null;
  const nameOf = (url: string): string =>
    t('following.boxer.photo', { number: photoUrls.indexOf(url) + 1, total: photoUrls.length });
  return (
    <>
      <Caption>{t('following.boxer.photos')}</Caption>
      <Strip>
        {photoUrls.map((url) => (
          <Touch key={url} label={nameOf(url)} onPress={() => setOpen(url)}>
            <Image source={backendUrl(url)} accessibilityLabel="" style={tw`h-28 w-28 rounded-2xl bg-line`} />
          </Touch>
        ))}
      </Strip>
      {open && photoUrls.includes(open) && (
        <Sheet visible title={nameOf(open)} onClose={() => setOpen(null)}>
          <Image
            source={backendUrl(open)}
            accessibilityLabel={nameOf(open)}
            contentFit="contain"
            style={tw`aspect-square w-full rounded-2xl bg-field`}
          />
        </Sheet>
      )}
    </>
  );
}
