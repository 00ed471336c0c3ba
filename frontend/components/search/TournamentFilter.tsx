import { dateRange } from '@boxing/core/wording/dates';
import { dotted } from '@boxing/core/wording/phrases';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { queries } from '../../hooks/queries';
import { Loaded } from '../frame/Loaded';
import { Button, Chip, Icon, IconButton, ListRow, RowGroup, Sheet } from '../kit';
import { useLook } from '../theme';

const LISTED_AT_ONCE = 20;

interface FilterProps {
  tournamentId: string | undefined;
  onChange: (tournamentId: string | undefined) => void;
}

function TournamentChoices({ tournamentId, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const [listed, setListed] = useState(LISTED_AT_ONCE);
  const choice = (id: string | undefined, title: string, subtitle?: string): ReactNode => (
    <ListRow
      key={id ?? ''}
      role="radio"
      aria-checked={id === tournamentId}
      title={title}
      subtitle={subtitle}
      trailing={
        id === tournamentId ? (
          <Icon name="radio-button-checked" size={22} color="green" />
        ) : (
          <Icon name="radio-button-unchecked" size={22} />
        )
      }
      onPress={() => onChange(id)}
    />
  );
  return (
    <Loaded query={useQuery(queries.tournaments)}>
      {({ tournaments }) => (
        <>
          <RowGroup>
            {choice(undefined, t('search.filter.all'))}
            {tournaments
              .slice(0, listed)
              .map(({ id, name, city, startDate, endDate }) =>
                choice(id, name, dotted(city, dateRange(t, startDate, endDate))),
              )}
          </RowGroup>
          {tournaments.length > listed && (
            <Button
              variant="secondary"
              title={t('common.start.more')}
              onPress={() => setListed(listed + LISTED_AT_ONCE)}
            />
          )}
        </>
      )}
    </Loaded>
  );
}

/** The button beside the field, with the sheet that it opens. */
export function FilterButton({ tournamentId, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="tune"
        label={t('search.filter.open')}
        active={tournamentId !== undefined}
        style={tw`h-13 w-13 rounded-2xl`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <Sheet visible={open} title={t('search.filter.title')} onClose={() => setOpen(false)}>
        <TournamentChoices
          tournamentId={tournamentId}
          onChange={(chosen) => {
            setOpen(false);
            onChange(chosen);
          }}
        />
      </Sheet>
    </>
  );
}

/** Names the chosen tournament, and takes the filter off. */
export function FilterChip({
  tournamentId,
  onRemove,
}: {
  tournamentId: string;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { data } = useQuery(queries.tournaments);
  const name = data?.tournaments.find(({ id }) => id === tournamentId)?.name ?? t('search.filter.one');
  return (
    <Chip
      selected
      icon="close"
      title={name}
      label={t('search.filter.remove', { name })}
      style={tw`self-start`}
      onPress={onRemove}
    />
  );
}
