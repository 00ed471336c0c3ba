import type { Bout } from '@boxing/core/schemas/public';
import { openInStaffOrder, overInStaffOrder } from '@boxing/core/tournament/staff-order';
import { useQuery } from '@tanstack/react-query';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queries } from '../../hooks/queries';
import { Loaded } from '../frame/Loaded';
import { Button, Caption, EmptyNote, Segments, Text } from '../kit';
import { useLook } from '../theme';
import { ResultSheet } from './ResultSheet';
import { StaffBout } from './StaffBout';

const PAGE = 12;
const LISTS = ['open', 'over'] as const;

/** The board's organizer mode, for the tournament's ring staff. */
export function StaffPanel({ tournamentId, ring }: { tournamentId: string; ring: number }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const schedule = useQuery(queries.schedule(tournamentId, { ring }));
  const currentRound = useQuery(queries.tournament(tournamentId)).data?.currentRound ?? 1;
  const [list, setList] = useState<(typeof LISTS)[number]>('open');
  const [shown, setShown] = useState(PAGE);
  const [scoringId, setScoringId] = useState<string>();

  const all = schedule.data?.bouts ?? [];
  const bouts = list === 'open' ? openInStaffOrder(all, currentRound) : overInStaffOrder(all);
  const scoring = all.find(({ id }) => id === scoringId);
  const captionOf = (bout: Bout | undefined): string | undefined =>
    bout && list === 'open'
      ? t(bout.round === currentRound ? 'coach.staff.currentRound' : 'coach.staff.otherRounds')
      : undefined;

  return (
    <View style={tw`column gap-3.5`}>
      <Text role="heading" aria-level={2} variant="h3">
        {t('coach.staff.title')}
      </Text>
      <Segments
        label={t('coach.staff.title')}
        options={LISTS.map((value) => ({ value, title: t(`coach.staff.${value}`) }))}
        value={list}
        onChange={setList}
      />
      <Loaded query={schedule}>
        {() => (
          <>
            {bouts.length === 0 && (
              <EmptyNote icon="sports-mma" tone="neutral" title={t('coach.staff.none')} />
            )}
            {bouts.slice(0, shown).map((bout, index) => (
              <Fragment key={bout.id}>
                {captionOf(bout) !== captionOf(bouts[index - 1]) && <Caption>{captionOf(bout)}</Caption>}
                <StaffBout bout={bout} onScore={() => setScoringId(bout.id)} />
              </Fragment>
            ))}
          </>
        )}
      </Loaded>
      {bouts.length > shown && (
        <Button variant="secondary" title={t('common.start.more')} onPress={() => setShown(shown + PAGE)} />
      )}
      {scoring && <ResultSheet key={scoring.id} bout={scoring} onClose={() => setScoringId(undefined)} />}
    </View>
  );
}
