import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../app/routes';
import { Card, Icon, Text } from '../kit';
import { useLook } from '../theme';

/** Looks like the search field, and opens it. */
export function SearchLink(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  return (
    <Card
      onPress={() => openTab('Search', { q: '' })}
      style={tw`min-h-13 flex-row items-center gap-2.5 py-2`}
    >
      <Icon name="search" size={22} color="green" />
      <Text color="quiet" style={tw`shrink`}>
        {t('common.start.findBoxer')}
      </Text>
    </Card>
  );
}
