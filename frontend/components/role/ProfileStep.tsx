import type { BoxerRow } from '@boxing/core/schemas/public';
import { isSearchable } from '@boxing/core/search/words';
import { fullName } from '@boxing/core/wording/boxing';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote, IconButton, PageScreen, type FieldHandle } from '../kit';
import { SearchResults } from '../search/SearchResults';
import { SurnameField } from '../search/SurnameField';
import { ClaimStep } from './ClaimStep';

/** A boxer finds their own profile, and then claims it. */
export function ProfileStep({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const field = useRef<FieldHandle>(null);
  const [query, setQuery] = useState('');
  const [boxer, setBoxer] = useState<BoxerRow>();
  if (boxer) return <ClaimStep boxer={boxer} onBack={() => setBoxer(undefined)} />;

  return (
    <PageScreen
      title={t('coach.claim.title')}
      scroll={!isSearchable(query)}
      onBack={onBack}
      top={<SurnameField autoFocus field={field} value={query} onChange={setQuery} />}
    >
      {isSearchable(query) ? (
        <SearchResults
          query={query}
          onOpen={setBoxer}
          action={(found) => (
            <IconButton
              active
              icon="how-to-reg"
              label={`${t('coach.claim.itsMe')}: ${fullName(found)}`}
              onPress={() => setBoxer(found)}
            />
          )}
        />
      ) : (
        <EmptyNote icon="person-search" title={t('coach.claim.find')} text={t('coach.claim.findHint')} />
      )}
    </PageScreen>
  );
}
