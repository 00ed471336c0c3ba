import { typedFromDay } from '@boxing/core/typed-day';
import { fullName } from '@boxing/core/wording/boxing';
import { dotted } from '@boxing/core/wording/phrases';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { clubQueries } from '../../hooks/club';
import { Loaded } from '../frame/Loaded';
import { Avatar, EmptyNote, ListRow, RowGroup, Skeleton } from '../kit';
import { List } from '../kit/List';
import { RosterPhoto } from './RosterPhoto';

export function RosterList({ onOpen }: { onOpen: (id: string) => void }): ReactNode {
  const { t } = useTranslation();
  const roster = useQuery(clubQueries.roster);
  return (
    <Loaded query={roster} skeleton={<Skeleton avatar />}>
      {({ boxers }) => (
        <List
          gap={10}
          data={boxers}
          keyExtractor={({ id }) => id}
          onRefresh={roster.refetch}
          ListEmptyComponent={
            <EmptyNote icon="groups" title={t('coach.roster.empty')} text={t('coach.roster.emptyHint')} />
          }
          renderItem={({ item: boxer }) => (
            <RowGroup>
              <ListRow
                title={fullName(boxer)}
                subtitle={dotted(
                  typedFromDay(boxer.birthDate),
                  boxer.heightCm !== null && t('boxing.cm', { value: boxer.heightCm }),
                )}
                leading={
                  boxer.photos[0] ? (
                    <RosterPhoto url={boxer.photos[0].url} size={44} />
                  ) : (
                    <Avatar person={boxer} />
                  )
                }
                onPress={() => onOpen(boxer.id)}
              />
            </RowGroup>
          )}
        />
      )}
    </Loaded>
  );
}
