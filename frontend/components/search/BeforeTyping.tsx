import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { setRecentSearches, useRecentSearches } from '../../store/recentSearches';
import { showToast } from '../../store/toast';
import { Button, Caption, Chip, EmptyNote, IconLine } from '../kit';
import { useLook } from '../theme';

interface BeforeTypingProps {
  /** Something is typed, but too little to search for. */
  tooShort: boolean;
  /** Followed boxers are listed under it. */
  following: boolean;
  onSearch: (query: string) => void;
}

function RecentSearches({
  queries,
  onSearch,
}: {
  queries: string[];
  onSearch: (query: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  function clear(): void {
    setRecentSearches([]);
    showToast({
      text: t('search.recentCleared'),
      action: { title: t('common.undo'), onPress: () => setRecentSearches(queries) },
    });
  }
  return (
    <View>
      <View style={tw`flex-row items-center justify-between`}>
        <View style={tw`-mt-3 shrink`}>
          <Caption>{t('search.recent')}</Caption>
        </View>
        <Button
          small
          variant="plain"
          title={t('common.clear')}
          label={t('search.clearRecent')}
          style={tw`px-1`}
          onPress={clear}
        />
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {queries.map((query) => (
          <Chip key={query} icon="history" title={query} onPress={() => onSearch(query)} />
        ))}
      </View>
    </View>
  );
}

/** Recent searches, then the caption of followed boxers or a first-time hint. */
export function BeforeTyping({ tooShort, following, onSearch }: BeforeTypingProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const queries = useRecentSearches((recent) => recent.queries);
  return (
    <View style={tw`gap-3`}>
      {tooShort && (
        <View role="status" style={tw`px-1`}>
          <IconLine icon="keyboard">{t('search.tooShort')}</IconLine>
        </View>
      )}
      {queries.length > 0 && <RecentSearches queries={queries} onSearch={onSearch} />}
      {following ? (
        <Caption>{t('search.followed')}</Caption>
      ) : (
        <EmptyNote icon="person-search" title={t('search.startTitle')} text={t('search.startHint')} />
      )}
    </View>
  );
}
