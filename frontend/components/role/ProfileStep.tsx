import type { BoxerRow } from '@boxing/core/schemas/public';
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
      scroll={false}
      onBack={onBack}
      top={<SurnameField autoFocus field={field} value={query} onChange={setQuery} />}
    >
      <SearchResults
        query={query}
        idle={{
          boxers: [],
          header: (
            <EmptyNote icon="person-search" title={t('coach.claim.find')} text={t('coach.claim.findHint')} />
          ),
        }}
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
    </PageScreen>
  );
}
