import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../kit';

/** Stands inside a line of text, in place of the boxer's club. */
export function WithdrawnMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text color="amber" weight="bold">
      {t('boxing.withdrawn')}
    </Text>
  );
}
