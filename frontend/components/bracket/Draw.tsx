import type { Bracket } from '@boxing/core/schemas/public';
import { roundsOf } from '@boxing/core/tournament/tree';
import { stageName } from '@boxing/core/wording/boxing';
import { capitalized } from '@boxing/core/wording/phrases';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Chips, Scroll, Text } from '../kit';
import { useLook } from '../theme';
import { JOINT_WIDTH, Subtree } from './Subtree';

/** With more columns at once, the pairs of the last would lie several screens apart. */
const COLUMNS = 3;
const CARD_WIDTH = 232;

/** Rounds side by side, from the chosen one on. It opens on the round being boxed, or on the last three. */
export function Draw({ bracket, today }: { bracket: Bracket; today: string }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const width = CARD_WIDTH * Math.min(useWindowDimensions().fontScale, 1.5);
  const rounds = roundsOf(bracket);
  const names = rounds.map((_, index) => capitalized(stageName(t, rounds.length - 1 - index)));
  const [chosen, setChosen] = useState(Math.min(bracket.publicRounds - 1, rounds.length - COLUMNS));
  const first = Math.max(0, Math.min(chosen, rounds.length - 1));
  const shown = rounds.slice(first, first + COLUMNS);
  return (
    <>
      {rounds.length > 1 && (
        <Chips
          label={t('tournament.rounds')}
          options={names.map((title, value) => ({ value, title }))}
          value={first}
          onChange={setChosen}
        />
      )}
      <Scroll key={first} horizontal style={tw`-mx-5`} contentContainerStyle={tw`flex-col px-5`}>
        <View style={[tw`flex-row pb-1`, { gap: 2 * JOINT_WIDTH }]}>
          {names.slice(first, first + COLUMNS).map((name) => (
            <Text key={name} variant="caption" color="quiet" style={[tw`px-1`, { width }]}>
              {name}
            </Text>
          ))}
        </View>
        {shown.at(-1)?.map((branch) => (
          <Subtree key={branch.position} branch={branch} columns={shown.length} width={width} today={today} />
        ))}
      </Scroll>
    </>
  );
}
