import type { Bout } from '@boxing/core/schemas/public';
import type { RingBoard } from '@boxing/core/ring/board';
import { clockOf } from '@boxing/core/time';
import { cornerOf, isWithdrawn } from '@boxing/core/tournament/bouts';
import { outcomeText, stageName, weightClassName } from '@boxing/core/wording/boxing';
import { dayName } from '@boxing/core/wording/dates';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Card, Text } from '../kit';
import { useLook, type Colour } from '../theme';
import { CornerBlock } from './CornerBlock';
import { useBoardScale } from './scale';

interface PanelProps {
  title: string;
  color: Colour;
  bout: Bout | undefined;
  empty: string;
  /** Stands out under the pair, or in place of `empty`. */
  notice?: string;
  /** Its share of a row of panels. */
  share?: number;
  children: (bout: Bout) => ReactNode;
}

function Panel({ title, color, bout, empty, notice, share, children }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { wide, px, type } = useBoardScale();
  const facts =
    bout &&
    dotted(
      bout.number !== null && t('boxing.boutNumber', { number: bout.number }),
      weightClassName(t, bout.category.weightClass),
      stageName(t, bout.stage),
    );
  return (
    <Card
      role="group"
      aria-label={title}
      variant="detail"
      style={{ padding: px(12), gap: px(8), ...(wide && (share ? { flex: share } : { flexGrow: 1 })) }}
    >
      <View style={tw`flex-row flex-wrap items-baseline justify-between gap-x-4 px-1`}>
        <Text role="heading" aria-level={2} weight="bold" color={color} style={type(16)}>
          {title}
        </Text>
        <Text color="quiet" weight="semibold" tabular style={[tw`shrink`, type(12)]}>
          {facts}
        </Text>
      </View>
      <Animated.View
        key={bout?.id}
        entering={FadeInDown.duration(350)}
        style={[tw.style((bout || !notice) && 'grow', wide && 'flex-row'), { gap: px(8) }]}
      >
        {bout && children(bout)}
        {!bout && !notice && (
          <Text color="quiet" center style={[tw`grow self-center`, type(18), { padding: px(20) }]}>
            {empty}
          </Text>
        )}
      </Animated.View>
      {notice && (
        <View
          style={[
            tw.style('justify-center rounded-2xl bg-amberFill', !bout && 'grow'),
            { padding: px(bout ? 4 : 20) },
          ]}
        >
          <Text color="amber" weight="bold" center style={type(bout ? 16 : 26)}>
            {notice}
          </Text>
        </View>
      )}
    </Card>
  );
}

function corners(bout: Bout, size: number): ReactNode {
  return (['red', 'blue'] as const).map((corner) => (
    <CornerBlock
      key={corner}
      boxer={bout[corner]}
      corner={corner}
      size={size}
      withdrawn={isWithdrawn(bout, bout[corner].id)}
    />
  ));
}

/** Three cards that stack on a phone and fill a television. */
export function Board(props: RingBoard & { ring: number; today: string }): ReactNode {
  const { ring, today, called, next, nextIsHidden, nextDay, previous, breakUntil } = props;
  const { t } = useTranslation();
  const { tw } = useLook();
  const { wide, room, px, type } = useBoardScale();
  const preparing = next?.status === 'preparing';
  const pause = breakUntil && t('following.breakUntil', { time: clockOf(breakUntil) });
  return (
    <View style={{ gap: px(10), minHeight: wide ? room : undefined }}>
      {wide && (
        <Text variant="h1" center style={type(28)}>
          {capitalized(t('boxing.ring', { ring }))}
        </Text>
      )}
      <Panel
        title={t('board.inRing')}
        color="green"
        bout={called}
        empty={t('board.ringFree')}
        notice={pause && capitalized(pause)}
      >
        {(bout) => corners(bout, wide ? 32 : 26)}
      </Panel>
      <View style={[tw.style(wide && 'flex-row'), { gap: px(10) }]}>
        <Panel
          title={dotted(
            t(preparing ? 'board.preparing' : 'board.next'),
            nextDay && dayName(t, nextDay, today),
          )}
          color={preparing ? 'amber' : 'text'}
          bout={next}
          empty={t(nextIsHidden ? 'tournament.hiddenPair' : 'board.nobodyNext')}
          share={3}
        >
          {(bout) => corners(bout, 18)}
        </Panel>
        <Panel
          title={t('board.previous')}
          color="text"
          bout={previous}
          empty={t('board.noWinnerYet')}
          share={2}
        >
          {(bout) => {
            const corner = cornerOf(bout, bout.winnerId!);
            const note = outcomeText(t, bout, bout.winnerId!);
            return <CornerBlock boxer={bout[corner]} corner={corner} size={18} note={note} />;
          }}
        </Panel>
      </View>
    </View>
  );
}
