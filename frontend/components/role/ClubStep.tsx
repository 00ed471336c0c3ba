import { fold } from '@boxing/core/search/words';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../app/routes';
import { clubQueries } from '../../hooks/club';
import { useRoleChoice } from '../../hooks/useRoleChoice';
import { ChoiceRow } from '../coach/ChoiceRow';
import { Loaded } from '../frame/Loaded';
import { Button, EmptyNote, PageScreen, RowGroup, SearchField } from '../kit';
import { List } from '../kit/List';

export function ClubStep({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const list = useQuery(clubQueries.clubs);
  const [query, setQuery] = useState('');
  const [clubId, setClubId] = useState<string>();
  const { run, pending } = useRoleChoice();
  const words = fold(query).split(/\s+/);
  const clubs = (list.data?.clubs ?? []).filter(({ name, city }) =>
    words.every((word) => fold(`${name} ${city}`).includes(word)),
  );
  const chosen = clubs.find(({ id }) => id === clubId);

  async function ask(): Promise<void> {
    if (chosen && (await run({ role: 'coach', clubId: chosen.id }))) stack.popTo('Coach');
  }

  return (
    <PageScreen
      title={t('coach.club.title')}
      scroll={false}
      onBack={onBack}
      top={<SearchField label={t('coach.club.search')} value={query} onChangeText={setQuery} />}
      footer={
        <Button
          writes
          title={t('coach.club.ask')}
          disabled={!chosen}
          busy={pending}
          onPress={() => void ask()}
        />
      }
    >
      <Loaded query={list}>
        {() => (
          <List
            gap={10}
            data={clubs}
            keyExtractor={({ id }) => id}
            onRefresh={list.refetch}
            ListEmptyComponent={
              <EmptyNote
                icon="search-off"
                tone="neutral"
                title={t('coach.club.none')}
                text={t('coach.club.noneHint')}
              />
            }
            renderItem={({ item: { id, name, city } }) => (
              <RowGroup>
                <ChoiceRow
                  title={name}
                  subtitle={city}
                  checked={id === clubId}
                  onPress={() => setClubId(id)}
                />
              </RowGroup>
            )}
          />
        )}
      </Loaded>
    </PageScreen>
  );
}
