import { clockOf } from '@boxing/core/time';
import { ownTime } from '@boxing/core/tournament/bouts';
import type { Branch } from '@boxing/core/tournament/tree';
import { dayName } from '@boxing/core/wording/dates';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Card, Icon, Text } from '../kit';
import { useLook } from '../theme';
import { BoxerLine } from '../tournament/BoxerLine';
import { PairCard } from '../tournament/PairCard';

export const JOINT_WIDTH = 12;

/** A line across the middle of its row, which may then turn along the far edge to the row's top or bottom. */
function Joint({ turn }: { turn?: '0%' | '100%' }): ReactNode {
  const { tw, colors } = useLook();
  const stroke = { stroke: colors.quiet, strokeWidth: 1 };
  const edge = JOINT_WIDTH - 0.5;
  return (
    <View aria-hidden style={{ width: JOINT_WIDTH }}>
      <Svg width="100%" height="100%" style={tw`absolute inset-0`}>
        <Line x1={0} y1="50%" x2={JOINT_WIDTH} y2="50%" {...stroke} />
        {turn && <Line x1={edge} y1="50%" x2={edge} y2={turn} {...stroke} />}
      </Svg>
    </View>
  );
}

function Place({ branch: { bout, bye, hidden }, today }: Pick<SubtreeProps, 'branch' | 'today'>): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  if (bout) {
    const [{ number, ring, day }, plannedAt] = [bout, ownTime(bout)];
    const title = number === null ? t('tournament.unnumbered') : t('boxing.boutNumber', { number });
    const details = dotted(
      day && dayName(t, day, today),
      plannedAt && clockOf(plannedAt),
      ring !== null && t('boxing.ring', { ring }),
    );
    return <PairCard bout={bout} title={capitalized(title)} details={details} />;
  }
  if (bye)
    return (
      <Card style={tw`overflow-hidden p-0`}>
        <BoxerLine boxer={bye} note={t('tournament.bye')} />
      </Card>
    );
  return (
    <View style={tw`flex-row items-center gap-2 rounded-2xl border border-dashed border-quiet px-3.5 py-3`}>
      <Icon name={hidden ? 'hourglass-empty' : 'block'} size={18} />
      <Text variant="small" color="quiet" style={tw`flex-1`}>
        {t(hidden ? 'tournament.hiddenPair' : 'tournament.noPair')}
      </Text>
    </View>
  );
}

interface SubtreeProps {
  branch: Branch;
  columns: number;
  width: number;
  today: string;
}

/** A place with the places that lead to it on its left. Flexbox centres it on them, whatever their heights. */
export function Subtree({ branch, columns, width, today }: SubtreeProps): ReactNode {
  const { tw } = useLook();
  const { feeders } = branch;
  return (
    <View style={tw`flex-row`}>
      {columns > 1 && (
        <>
          <View style={tw`justify-center`}>
            {feeders.map((feeder, index) => (
              <View key={feeder.position} style={tw`flex-row`}>
                <Subtree branch={feeder} columns={columns - 1} width={width} today={today} />
                <Joint turn={feeders.length === 1 ? undefined : index === 0 ? '100%' : '0%'} />
              </View>
            ))}
          </View>
          <Joint />
        </>
      )}
      <View style={[tw`justify-center py-1.25`, { width }]}>
        <Place branch={branch} today={today} />
      </View>
    </View>
  );
}
