import type { Medal } from '@boxing/core/schemas/public';
import { placeName } from '@boxing/core/wording/boxing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, IconTile } from '../kit';
import { useLook } from '../theme';
import { BoxerLine } from '../tournament/BoxerLine';

export function Medallists({ medals }: { medals: Medal[] }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  if (medals.length === 0) return null;
  return (
    <>
      <Caption>{t('tournament.medallists')}</Caption>
      <Card style={tw`overflow-hidden px-0 py-2`}>
        {medals.map(({ place, boxer }) => (
          <BoxerLine
            key={place}
            boxer={boxer}
            note={placeName(t, place)}
            leading={
              <IconTile
                size={36}
                name={place === '1' ? 'emoji-events' : 'military-tech'}
                tone={place === '1' ? 'amber' : 'neutral'}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}
