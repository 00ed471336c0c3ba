import type { BoxerRow } from '@boxing/core/schemas/public';
import { isSearchable } from '@boxing/core/search/words';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FollowButton } from '../../components/following/FollowButton';
import { TabScreen } from '../../components/kit';
import { BeforeTyping } from '../../components/search/BeforeTyping';
import { SearchResults } from '../../components/search/SearchResults';
import { SurnameField } from '../../components/search/SurnameField';
import { FilterButton, FilterChip } from '../../components/search/TournamentFilter';
import { rememberSearch } from '../../store/recentSearches';
import { useParams, useStack } from '../routes';

const followButton = (boxer: BoxerRow): ReactNode => <FollowButton compact boxer={boxer} />;

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const preset = useParams<'Search'>().tournamentId;
  const [tournamentId, setTournamentId] = useState(preset);
  const [text, setText] = useState('');
  // The field shows each letter at once, and the rows follow as fast as the phone can.
  const query = useDeferredValue(text.trim());

  const filter =
    tournamentId === undefined ? undefined : { tournamentId, onRemove: () => setTournamentId(undefined) };
  const chip = filter && <FilterChip {...filter} />;
  function open({ id }: BoxerRow): void {
    rememberSearch(query);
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
          value={text}
          onChange={setText}
          onSubmit={() => rememberSearch(text.trim())}
          autoFocus={preset !== undefined}
          trailing={<FilterButton tournamentId={tournamentId} onChange={setTournamentId} />}
        />
      }
    >
      {isSearchable(query) ? (
        <SearchResults query={query} filter={filter} header={chip} action={followButton} onOpen={open} />
      ) : (
        <BeforeTyping tooShort={query !== ''} header={chip} onSearch={setText} onOpen={open} />
      )}
    </TabScreen>
  );
}
