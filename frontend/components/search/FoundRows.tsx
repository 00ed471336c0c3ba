import type { BoxerRow } from '@boxing/core/schemas/public';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Found } from '../../hooks/search';
import { Caption } from '../kit';
import { List } from '../kit/List';
import { useLook } from '../theme';
import { FoundBoxer } from './FoundBoxer';

/** Both also get the query that found the boxer. */
export interface RowActions {
  /** The button at each row's end, 44 wide. */
  action: (boxer: BoxerRow, query: string) => ReactNode;
  onOpen?: (boxer: BoxerRow, query: string) => void;
}

interface FoundRowsProps extends RowActions {
  found: Omit<Found, 'total' | 'hidden' | 'nextOffset'>;
  header: ReactElement;
  footer: ReactElement | null;
  onEndReached?: () => void;
}

/** By place and not by id: on each keystroke, a row that takes another boxer is far cheaper than a new one. */
const placeKey = (_: BoxerRow, place: number): string => String(place);

/** The matches, then the similar names under their caption. */
export function FoundRows({
  found,
  header,
  footer,
  onEndReached,
  action,
  onOpen,
}: FoundRowsProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { query, tournamentId, matches, similar, savedTournaments } = found;
  const list = useRef<FlashListRef<BoxerRow>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, tournamentId]);

  return (
    <List
      ref={list}
      gap={10}
      data={[...matches, ...similar]}
      keyExtractor={placeKey}
      drawDistance={60}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      renderItem={({ item: boxer, index }) => (
        <View style={tw`gap-3`}>
          {index === matches.length && <Caption>{t('search.similar')}</Caption>}
          <FoundBoxer
            boxer={boxer}
            query={index < matches.length ? query : ''}
            saved={Boolean(savedTournaments)}
            action={action(boxer, query)}
            onOpen={onOpen && (() => onOpen(boxer, query))}
          />
        </View>
      )}
    />
  );
}
