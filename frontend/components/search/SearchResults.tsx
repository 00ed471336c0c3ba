import type { BoxerRow } from '@boxing/core/schemas/public';
import { isSearchable } from '@boxing/core/search/words';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { loadNextPage, useSearch } from '../../hooks/search';
import { useLasting } from '../../hooks/useLasting';
import { Failure } from '../frame/Loaded';
import { Banner, Button, Skeleton } from '../kit';
import { useLook } from '../theme';
import { FoundRows, type RowActions } from './FoundRows';
import { Verdict } from './Verdict';

interface SearchResultsProps extends RowActions {
  query: string;
  /** What shows until the query is long enough. */
  idle: { header: ReactNode; boxers: BoxerRow[] };
  filter?: { tournamentId: string; onRemove: () => void };
  /** Scrolls with the rows. */
  header?: ReactNode;
}

/**
 * The answer to a query in all its states. It fills a screen that has `scroll={false}`. One list serves them all,
 * since mounting another would hold up the first rows.
 */
export function SearchResults({ query, idle, filter, header, ...actions }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const asked = isSearchable(query);
  const search = useSearch(asked ? query : '', filter?.tournamentId);
  const { data, error, hasNextPage, isFetchNextPageError, refetch } = search;
  const found = asked && data?.query ? data : undefined;
  const slow = useLasting(asked && !found && !error);
  const loadMore = (): void => void loadNextPage(search);
  const retryWith = (onPress: () => unknown) => ({ title: t('common.retry'), onPress });

  if (!found) {
    const waiting = error ? (
      <Failure error={error} onRetry={refetch} />
    ) : (
      slow && <Skeleton avatar lines={3} />
    );
    return (
      <FoundRows
        {...actions}
        found={{ query: '', tournamentId: undefined, matches: asked ? [] : idle.boxers, similar: [] }}
        header={
          <View style={tw`gap-3`}>
            {header}
            {asked ? waiting : idle.header}
          </View>
        }
        footer={null}
      />
    );
  }
  const top = (
    <View testID={`answer to ${found.query}`} style={tw`gap-3`}>
      {header}
      {search.isRefetchError && (
        <Banner icon="history" text={t('errors.refreshFailed')} action={retryWith(() => refetch())} />
      )}
      <Verdict found={found} onRemoveFilter={filter?.onRemove} />
    </View>
  );
  const more = isFetchNextPageError ? (
    <Banner icon="error-outline" tone="error" text={t('search.moreFailed')} action={retryWith(loadMore)} />
  ) : (
    <Button
      variant="secondary"
      title={t('common.start.more')}
      busy={search.isFetchingNextPage}
      onPress={loadMore}
    />
  );
  return (
    <FoundRows
      {...actions}
      found={found}
      header={top}
      footer={hasNextPage ? more : null}
      onEndReached={hasNextPage && !isFetchNextPageError ? loadMore : undefined}
    />
  );
}
