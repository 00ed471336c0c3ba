import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSearch } from '../../hooks/search';
import { useLasting } from '../../hooks/useLasting';
import { Failure } from '../frame/Loaded';
import { Banner, Button, Scroll, Skeleton } from '../kit';
import { useLook } from '../theme';
import { FoundRows, type RowActions } from './FoundRows';
import { Verdict } from './Verdict';

interface SearchResultsProps extends RowActions {
  /** Must be searchable. */
  query: string;
  filter?: { tournamentId: string; onRemove: () => void };
  /** Scrolls with the rows. */
  header?: ReactNode;
}

/** The answer to a query in all its states. It fills a screen that has `scroll={false}`. */
export function SearchResults({ query, filter, header, action, onOpen }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const search = useSearch(query, filter?.tournamentId);
  const { data: found, error, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } = search;
  const slow = useLasting(!found && !error);
  const loadMore = (): void => void fetchNextPage({ cancelRefetch: false });
  const retryWith = (onPress: () => unknown) => ({ title: t('common.retry'), onPress });

  if (!found) {
    return (
      <Scroll contentContainerStyle={tw`gap-3`}>
        {header}
        {error ? <Failure error={error} onRetry={refetch} /> : slow && <Skeleton avatar lines={3} />}
      </Scroll>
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
      action={action}
      onOpen={onOpen}
      found={found}
      header={top}
      footer={hasNextPage ? more : null}
      onEndReached={hasNextPage && !isFetchNextPageError ? loadMore : undefined}
    />
  );
}
