import type { ComponentProps, ReactNode } from 'react';
import { Icon, ListRow } from '../kit';

const MARKS = {
  radio: ['radio-button-unchecked', 'radio-button-checked'],
  checkbox: ['check-box-outline-blank', 'check-box'],
} as const;

interface ChoiceRowProps extends ComponentProps<typeof ListRow> {
  role?: keyof typeof MARKS;
  checked: boolean;
}

/** A row that is a radio button or a checkbox, for choices too long for a chip. */
export function ChoiceRow({ role = 'radio', checked, ...row }: ChoiceRowProps): ReactNode {
  const mark = <Icon name={MARKS[role][checked ? 1 : 0]} size={24} color={checked ? 'green' : 'quiet'} />;
  return <ListRow {...row} haptic role={role} aria-checked={checked} trailing={mark} />;
}
