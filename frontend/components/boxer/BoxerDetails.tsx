import type { Appearance, BoxerCard } from '@boxing/core/schemas/public';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Freshness } from '../../hooks/useFreshness';
import { StandingBody } from '../following/StandingBody';
import { StatusPills } from '../following/StatusPills';
import { Button, Caption, Card, Rise, Text } from '../kit';
import { useLook } from '../theme';
import { AppearanceCard } from './AppearanceCard';
import { BoxerHero } from './BoxerHero';
import { PhotoStrip } from './PhotoStrip';

const HISTORY_PAGE = 5;

export function BoxerDetails({ boxer, freshness }: { boxer: BoxerCard; freshness: Freshness }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const [shown, setShown] = useState(HISTORY_PAGE);
  const { standing, appearances, wins, losses } = boxer;
  const current = appearances.find(
    ({ tournament }) => standing.state !== 'not_entered' && tournament.id === standing.tournament?.id,
  );
  const others = appearances.filter((appearance) => appearance !== current);
  const coming = others.filter(({ tournament }) => tournament.status !== 'finished');
  const past = others.filter(({ tournament }) => tournament.status === 'finished');
  const cardOf = (appearance: Appearance): ReactNode => (
    <AppearanceCard
      key={appearance.tournament.id}
      appearance={appearance}
      boxerId={boxer.id}
      now={freshness.now}
    />
  );
  return (
    <Rise style={tw`gap-3.5`}>
      <BoxerHero boxer={boxer} />
      <Card variant="row" style={tw`gap-3`}>
        <StatusPills standing={standing} freshness={freshness} />
        <StandingBody boxer={boxer} freshness={freshness} />
      </Card>
      {current && <Caption>{t('following.boxer.thisTournament')}</Caption>}
      {current && cardOf(current)}
      {coming.length > 0 && <Caption>{t('following.boxer.alsoEntered')}</Caption>}
      {coming.map(cardOf)}
      <PhotoStrip boxer={boxer} />
      <Caption>{t('following.boxer.history')}</Caption>
      {past.slice(0, shown).map(cardOf)}
      {past.length > shown && (
        <Button
          variant="secondary"
          title={t('common.start.more')}
          onPress={() => setShown(shown + HISTORY_PAGE)}
        />
      )}
      <Text variant="small" color="quiet" style={tw`px-1`}>
        {past.length ? t('following.boxer.record', { wins, losses }) : t('following.boxer.noHistory')}
      </Text>
    </Rise>
  );
}
