import type { BoxerRow } from '@boxing/core/schemas/public';
import { markMatches } from '@boxing/core/search/marks';
import { fullName, weightClassName } from '@boxing/core/wording/boxing';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import { hallNow, resultText } from '@boxing/core/wording/standing';
import { MINUTE } from '@boxing/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerNow } from '../../hooks/useServerNow';
import { StandingLine } from '../following/StandingLine';
import { Avatar, Card, Hairline, IconLine, Text, Touch } from '../kit';
import { useLook } from '../theme';

interface FoundBoxerProps {
  boxer: BoxerRow;
  /** The beginnings that it matches are marked in the name. */
  query?: string;
  /** The row comes from this phone's cache. */
  saved?: boolean;
  /** The button at the row's end. */
  action: ReactNode;
  onOpen?: () => void;
}

/** The cache may hold too little to tell a boxer's state: then the row says only what is known. */
function SavedLine({ boxer: { id, standing } }: { boxer: BoxerRow }): ReactNode {
  const { t } = useTranslation();
  const hall = hallNow(standing, useServerNow(MINUTE));
  const result = standing.lastBout && capitalized(resultText(t, standing.lastBout, id, hall));
  return <IconLine icon="history">{result ?? standing.tournament?.name}</IconLine>;
}

/** Enough to tell namesakes apart, then the next bout or the latest result. */
export function FoundBoxer({ boxer, query = '', saved, action, onOpen }: FoundBoxerProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { category, state } = boxer.standing;
  const facts = [
    t('boxing.birthYear', { year: boxer.birthYear }),
    category && weightClassName(t, category.weightClass),
    category && t(`boxing.level.${category.level}`),
  ];
  const content = (
    <>
      <View style={tw`flex-row gap-3 pr-13`}>
        <Avatar person={boxer} photo={boxer.photoUrls[0]} />
        <View style={tw`flex-1`}>
          <Text variant="title">
            {markMatches(fullName(boxer), query).map(({ text, marked }, place) =>
              marked ? (
                <Text key={place} color="green" weight="bold" style={tw`bg-greenFill`}>
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
          <Text variant="small" color="quiet">
            {dotted(boxer.club.name, boxer.club.city)}
          </Text>
        </View>
      </View>
      <Text variant="small" color="quiet" style={tw`pl-14`}>
        {dotted(...facts)}
      </Text>
      <View style={tw`mt-2.5 gap-2.5`}>
        <Hairline />
        {saved && state === 'not_entered' ? <SavedLine boxer={boxer} /> : <StandingLine boxer={boxer} />}
      </View>
    </>
  );
  return (
    <Card variant="row" style={tw`p-0`}>
      {onOpen ? (
        <Touch onPress={onOpen} style={tw`p-3.5`}>
          {content}
        </Touch>
      ) : (
        <View style={tw`p-3.5`}>{content}</View>
      )}
      <View style={tw`absolute right-3.5 top-3.5`}>{action}</View>
    </Card>
  );
}
