import type { BoxerRow } from '@boxing/core/schemas/public';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSearch } from '../../hooks/search';
import { Failure } from '../frame/Loaded';
import { Banner, Button, Caption, Skeleton } from '../kit';
import { List } from '../kit/List';
import { useLook } from '../theme';
import { FoundBoxer } from './FoundBoxer';
import { Verdict } from './Verdict';

interface SearchResultsProps {
  /** Must be searchable. */
  query: string;
  filter?: { tournamentId: string; onRemove: () => void };
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** The button at each row's end, 44 wide. */
  action: (boxer: BoxerRow) => ReactNode;
  onOpen?: (boxer: BoxerRow) => void;
}

/** The answer to a query in all its states. It fills a screen that has `scroll={false}`. */
export function SearchResults({ query, filter, header, action, onOpen }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const list = useRef<FlashListRef<BoxerRow>>(null);
  const search = useSearch(query, filter?.tournamentId);
  const {
    data: found,
    error,
    hasNextPage,
    isFetching,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = search;
  const answered = found?.query;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [answered, filter?.tournamentId]);

  const loadMore = (): void => void fetchNextPage({ cancelRefetch: false });
  const top = (
    <View style={tw`gap-3`}>
      {header}
      {found && search.isRefetchError && (
        <Banner
          icon="history"
          text={t('errors.refreshFailed')}
          action={{ title: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {found && <Verdict found={found} onRemoveFilter={filter?.onRemove} />}
      {!found &&
        (error && !isFetching ? <Failure error={error} onRetry={refetch} /> : <Skeleton avatar lines={3} />)}
    </View>
  );
  const more = search.isFetchingNextPage ? (
    <Skeleton avatar lines={3} count={1} />
  ) : isFetchNextPageError ? (
    <Banner
      icon="error-outline"
      tone="error"
      text={t('search.moreFailed')}
      action={{ title: t('common.retry'), onPress: loadMore }}
    />
  ) : (
    <Button variant="secondary" title={t('common.start.more')} onPress={loadMore} />
  );

  return (
    <List
      ref={list}
      gap={10}
      data={found ? [...found.matches, ...found.similar] : []}
      // By place and not by id: a row that takes another boxer is far cheaper than a new one on each keystroke.
      keyExtractor={(_, place) => String(place)}
      ListHeaderComponent={top}
      ListFooterComponent={hasNextPage ? more : null}
      onEndReached={hasNextPage && !isFetchNextPageError ? loadMore : undefined}
      onEndReachedThreshold={0.5}
      renderItem={({ item: boxer, index }) => (
        <View style={tw`gap-3`}>
          {index === found?.matches.length && <Caption>{t('search.similar')}</Caption>}
          <FoundBoxer
            boxer={boxer}
            query={index < (found?.matches.length ?? 0) ? answered : ''}
            saved={Boolean(found?.savedTournaments)}
            action={action(boxer)}
            onOpen={onOpen && (() => onOpen(boxer))}
          />
        </View>
      )}
    />
  );
}
