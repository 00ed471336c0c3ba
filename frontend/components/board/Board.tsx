import type { Bout } from '@boxing/core/schemas/public';
import type { RingBoard } from '@boxing/core/tournament/board';
import { cornerOf } from '@boxing/core/tournament/bouts';
import { outcomeText, stageName, weightClassName } from '@boxing/core/wording/boxing';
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
  /** Its share of a row of panels. */
  share?: number;
  children: (bout: Bout) => ReactNode;
}

function Panel({ title, color, bout, empty, share, children }: PanelProps): ReactNode {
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
        style={[tw.style('grow', wide && 'flex-row'), { gap: px(8) }]}
      >
        {bout ? (
          children(bout)
        ) : (
          <Text color="quiet" center style={[tw`grow self-center`, type(18), { padding: px(20) }]}>
            {empty}
          </Text>
        )}
      </Animated.View>
    </Card>
  );
}

function corners(bout: Bout, size: number): ReactNode {
  return (['red', 'blue'] as const).map((corner) => (
    <CornerBlock key={corner} boxer={bout[corner]} corner={corner} size={size} />
  ));
}

/** Three cards that stack on a phone and fill a television. */
export function Board({ ring, called, next, previous }: RingBoard & { ring: number }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { wide, room, px, type } = useBoardScale();
  const preparing = next?.status === 'preparing';
  return (
    <View style={{ gap: px(10), minHeight: wide ? room : undefined }}>
      {wide && (
        <Text variant="h1" center style={type(28)}>
          {capitalized(t('boxing.ring', { ring }))}
        </Text>
      )}
      <Panel title={t('board.inRing')} color="green" bout={called} empty={t('board.ringFree')}>
        {(bout) => corners(bout, wide ? 32 : 26)}
      </Panel>
      <View style={[tw.style(wide && 'flex-row'), { gap: px(10) }]}>
        <Panel
          title={t(preparing ? 'board.preparing' : 'board.next')}
          color={preparing ? 'amber' : 'text'}
          bout={next}
          empty={t('board.nobodyNext')}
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
