import type { BoutDetail } from '@boxing/core/schemas/public';
import { isOver } from '@boxing/core/tournament/bouts';
import { upcomingState } from '@boxing/core/tournament/standing';
import { categoryName, fullName } from '@boxing/core/wording/boxing';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import { hallNow, occasionText } from '@boxing/core/wording/standing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStack } from '../../app/routes';
import type { Freshness } from '../../hooks/useFreshness';
import { QueueLines } from '../following/QueueLines';
import { StatusPills } from '../following/StatusPills';
import { Caption, Card, ListRow, Pill, Rise, RowGroup, Text } from '../kit';
import { useLook } from '../theme';
import { BoutFacts } from './BoutFacts';
import { BoutWait } from './BoutWait';
import { CornerBlocks } from './CornerBlocks';

function Meetings({ bout, now }: { bout: BoutDetail; now: number }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  if (bout.meetings.length === 0) {
    return (
      <Text variant="small" color="quiet" style={tw`px-1`}>
        {t('following.bout.firstMeeting')}
      </Text>
    );
  }
  return (
    <RowGroup>
      {bout.meetings.map((meeting) => {
        const { id, red, blue, winnerId, resultType } = meeting.bout;
        return (
          <ListRow
            key={id}
            icon="history"
            title={t('following.bout.wonBy', { name: fullName(winnerId === red.id ? red : blue) })}
            subtitle={capitalized(
              dotted(
                resultType && t(`boxing.resultType.${resultType}`),
                meeting.tournament.name,
                occasionText(t, meeting.bout, hallNow(meeting, now)),
              ),
            )}
            onPress={() => stack.push('Bout', { id })}
          />
        );
      })}
    </RowGroup>
  );
}

export function BoutDetails({ bout, freshness }: { bout: BoutDetail; freshness: Freshness }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  const { now, readAt, stale } = freshness;
  const { tournament, ring, categoryId } = bout;
  const over = isOver(bout);
  return (
    <Rise style={tw`gap-3.5`}>
      {over ? (
        <Pill
          icon={bout.status === 'finished' ? 'flag' : 'event-busy'}
          text={t(`boxing.boutStatus.${bout.status}`)}
        />
      ) : (
        <StatusPills
          standing={{ state: upcomingState(bout, readAt), place: null, tournament, nextBout: bout }}
          freshness={freshness}
        />
      )}
      <Card variant="detail" style={tw`gap-3 p-4`}>
        <CornerBlocks bout={bout} />
        <BoutWait bout={bout} now={now} />
        {!over && (
          <View style={tw`gap-1`}>
            <QueueLines bout={bout} hall={hallNow(bout, now)} stale={stale} />
          </View>
        )}
        <BoutFacts bout={bout} now={now} />
      </Card>
      <RowGroup>
        <ListRow
          icon="account-tree"
          title={t('following.boxer.bracket')}
          subtitle={dotted(tournament.name, categoryName(t, bout.category))}
          onPress={() => stack.push('Tournament', { id: tournament.id, tab: 'brackets', categoryId })}
        />
        {ring !== null && !over && (
          <ListRow
            icon="live-tv"
            title={t('following.bout.board')}
            onPress={() => stack.push('Board', { tournamentId: tournament.id, ring })}
          />
        )}
      </RowGroup>
      <Caption>{t('following.bout.meetings')}</Caption>
      <Meetings bout={bout} now={now} />
    </Rise>
  );
}
