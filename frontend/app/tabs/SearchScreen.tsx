import type { BoxerRow } from '@boxing/core/schemas/public';
import { QUERY_LENGTH } from '@boxing/core/vocabulary';
import { CommonActions } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FollowButton } from '../../components/following/FollowButton';
import { TabScreen, type FieldHandle } from '../../components/kit';
import { BeforeTyping } from '../../components/search/BeforeTyping';
import { SearchResults } from '../../components/search/SearchResults';
import { SurnameField } from '../../components/search/SurnameField';
import { FilterButton, FilterChip } from '../../components/search/TournamentFilter';
import { useFollows } from '../../hooks/follows';
import { useLiveSearch } from '../../hooks/search';
import { rememberSearch } from '../../store/recentSearches';
import { useParams, useStack } from '../routes';

const followButton = (boxer: BoxerRow, foundBy: string): ReactNode => (
  <FollowButton compact boxer={boxer} onFollow={() => rememberSearch(foundBy)} />
);

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  useLiveSearch();
  const { boxers } = useFollows();
  const { tournamentId: preset, q: asked } = useParams<'Search'>();
  const [tournamentId, setTournamentId] = useState(preset);
  const [text, setText] = useState('');
  const field = useRef<FieldHandle>(null);
  // Another screen or a link may ask for a query, or with an empty one for a fresh field. Each request counts once.
  const [taken, setTaken] = useState<string>();
  if (asked !== taken) {
    setTaken(asked);
    if (asked !== undefined) setText(asked.slice(0, QUERY_LENGTH.max));
  }
  useEffect(() => {
    if (asked === undefined) return;
    stack.dispatch(CommonActions.setParams({ q: undefined }));
    if (asked === '') field.current?.focus();
  }, [asked, stack]);
  // The field shows each letter at once, and the rows follow as fast as the phone can.
  const query = useDeferredValue(text.trim());

  const filter =
    tournamentId === undefined ? undefined : { tournamentId, onRemove: () => setTournamentId(undefined) };
  function open({ id }: BoxerRow, foundBy: string): void {
    rememberSearch(foundBy);
    Keyboard.dismiss();
    stack.push('Boxer', { id });
  }

  return (
    <TabScreen
      title={t('common.tabs.Search')}
      subtitle={t('search.subtitle')}
      scroll={false}
      top={
        <SurnameField
          field={field}
          value={text}
          onChange={setText}
          onSubmit={() => rememberSearch(text.trim())}
          autoFocus={preset !== undefined}
          trailing={<FilterButton tournamentId={tournamentId} onChange={setTournamentId} />}
        />
      }
    >
      <SearchResults
        query={query}
        idle={{
          boxers,
          header: <BeforeTyping tooShort={query !== ''} following={boxers.length > 0} onSearch={setText} />,
        }}
        filter={filter}
        header={filter && <FilterChip {...filter} />}
        action={followButton}
        onOpen={open}
      />
    </TabScreen>
  );
}
