import type { Corner } from '@boxing/core/schemas/public';
import { fullName } from '@boxing/core/wording/boxing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../app/routes';
import { Text, Touch } from '../kit';
import { useLook } from '../theme';
import { useBoardScale } from './scale';

interface CornerBlockProps {
  boxer: Corner;
  corner: 'red' | 'blue';
  /** The name's size on a phone. */
  size: number;
  /** In place of the club. */
  note?: string;
}

export function CornerBlock({ boxer, corner, size, note }: CornerBlockProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { wide, px, type } = useBoardScale();
  const stack = useStack();
  return (
    <Touch
      onPress={() => stack.push('Boxer', { id: boxer.id })}
      style={[
        tw.style('justify-center rounded-2xl', `bg-${corner}Fill`, wide && 'flex-1'),
        { paddingHorizontal: px(12), paddingVertical: px(size / 3) },
      ]}
    >
      <Text weight="bold" style={type(size)}>
        {fullName(boxer)}
      </Text>
      <Text color="quiet" style={type(12)}>
        <Text color={corner} weight="semibold">
          {t(`boxing.corner.${corner}`)}
        </Text>
        {` · ${note ?? boxer.club.name}`}
      </Text>
    </Touch>
  );
}
