import type { Corner } from '@boxing/core/schemas/public';
import { fullName } from '@boxing/core/wording/boxing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../app/routes';
import { Text, Touch } from '../kit';
import { useLook } from '../theme';
import { WithdrawnMark } from '../tournament/WithdrawnMark';
import { useBoardScale } from './scale';

interface CornerBlockProps {
  boxer: Corner;
  corner: 'red' | 'blue';
  /** The name's size on a phone. */
  size: number;
  /** In place of the club. */
  note?: string;
  withdrawn?: boolean;
}

export function CornerBlock({ boxer, corner, size, note, withdrawn }: CornerBlockProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { wide, px, type } = useBoardScale();
  const stack = useStack();
  const name = fullName(boxer);
  // A long name would break mid-word on a phone, and push the other cards off a television.
  const long = name.length > 24 || boxer.surname.length > 13;
  return (
    <Touch
      onPress={() => stack.push('Boxer', { id: boxer.id })}
      style={[
        tw.style('justify-center rounded-2xl', `bg-${corner}Fill`, wide && 'flex-1'),
        { paddingHorizontal: px(12), paddingVertical: px(size / 3) },
      ]}
    >
      <Text weight="bold" style={type(long ? Math.max(14, size * 0.75) : size)}>
        {name}
      </Text>
      <Text color="quiet" style={type(12)}>
        <Text color={corner} weight="semibold">
          {t(`boxing.corner.${corner}`)}
        </Text>
        {' · '}
        {withdrawn ? <WithdrawnMark /> : (note ?? boxer.club.name)}
      </Text>
    </Touch>
  );
}
