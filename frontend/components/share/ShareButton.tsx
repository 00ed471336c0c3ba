import type { Corner } from '@boxing/core/schemas/public';
import { fullName } from '@boxing/core/wording/boxing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { plainRenderer, QrCodeSvg } from 'react-native-qr-svg';
import { backendUrl } from '../../services/address';
import { shareLink, type ShareOutcome } from '../../services/share';
import { Banner, Button, IconButton, Sheet, Text } from '../kit';
import { useLook } from '../theme';

interface ShareProps {
  boxer: Pick<Corner, 'id' | 'surname' | 'name'>;
}

function ShareSheet({ boxer, onClose }: ShareProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { tw, colors } = useLook();
  const [outcome, setOutcome] = useState<ShareOutcome>();
  const [name, link] = [fullName(boxer), backendUrl(`/b/${boxer.id}`)];
  // The stroke closes the hairlines between cells, which scanners trip on.
  const seams = { stroke: colors.ink, strokeWidth: 0.5 };
  const footer = (
    <>
      {outcome === 'copied' && <Banner icon="check" tone="green" text={t('tournament.share.copied')} />}
      {outcome === 'unavailable' && <Banner icon="content-copy" text={t('tournament.share.copyByHand')} />}
      <Button
        icon="share"
        title={t('tournament.share.send')}
        onPress={() => void shareLink(name, link).then(setOutcome)}
      />
    </>
  );
  return (
    <Sheet visible title={name} onClose={onClose} footer={footer}>
      <View
        accessible
        role="img"
        aria-label={t('tournament.share.picture', { name })}
        style={tw`self-center rounded-3xl border border-line bg-paper p-7`}
      >
        <QrCodeSvg
          value={link}
          frameSize={208}
          renderer={plainRenderer}
          dotColor={colors.ink}
          figurePathProps={seams}
          figureCircleProps={seams}
        />
      </View>
      <View style={tw`gap-1`}>
        <Text variant="label" center selectable>
          {link}
        </Text>
        <Text variant="small" color="quiet" center>
          {t('tournament.share.hint')}
        </Text>
      </View>
    </Sheet>
  );
}

/** Shows the public link to a boxer's card as a QR code, and passes it on. */
export function ShareButton({ boxer }: ShareProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="qr-code-2" label={t('tournament.share.title')} onPress={() => setOpen(true)} />
      {open && <ShareSheet boxer={boxer} onClose={() => setOpen(false)} />}
    </>
  );
}
