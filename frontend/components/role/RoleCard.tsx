import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../app/routes';
import { useMe } from '../../hooks/useMe';
import { ListRow, RowGroup } from '../kit';
import { ROLE_ICONS } from './roleIcons';

export function RoleCard(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const me = useMe();
  if (!me) return null;
  return (
    <RowGroup>
      {me.role === 'coach' && (
        <ListRow
          icon={me.coachApproved ? 'groups' : 'hourglass-top'}
          tone={me.coachApproved ? 'solid' : 'amber'}
          title={t('coach.area')}
          subtitle={me.coachApproved ? me.club?.name : t('errors.awaitingApproval')}
          onPress={() => stack.push('Coach')}
        />
      )}
      <ListRow
        icon={ROLE_ICONS[me.role]}
        title={t(`coach.role.names.${me.role}`)}
        subtitle={t('coach.role.change')}
        onPress={() => stack.push('Role')}
      />
    </RowGroup>
  );
}
