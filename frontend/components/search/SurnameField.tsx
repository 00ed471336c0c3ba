import { QUERY_LENGTH } from '@boxing/core/vocabulary';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSearching } from '../../hooks/search';
import { useLasting } from '../../hooks/useLasting';
import { SearchField, type FieldHandle } from '../kit';
import { KazakhLetters } from './KazakhLetters';

interface Selection {
  start: number;
  end: number;
}

interface SurnameFieldProps {
  field: RefObject<FieldHandle | null>;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  /** Stands beside the field. */
  trailing?: ReactNode;
}

/** The search field, over a row of Kazakh letters that are typed in at the cursor. */
export function SurnameField({ field, value, onChange, onSubmit, ...rest }: SurnameFieldProps): ReactNode {
  const { t } = useTranslation();
  const busy = useLasting(useIsSearching());
  const selected = useRef<Selection>(null);
  // The cursor is ours only from an inserted letter until the user next types or moves it.
  const [cursor, setCursor] = useState<Selection>();

  function insert(letter: string): void {
    const { start, end } = (field.current?.isFocused() && selected.current) || {
      start: value.length,
      end: value.length,
    };
    const before = value.slice(0, start);
    const text = before + (/(^|[\s-])$/.test(before) ? letter.toUpperCase() : letter) + value.slice(end);
    if (text.length > QUERY_LENGTH.max) return;
    selected.current = { start: before.length + 1, end: before.length + 1 };
    setCursor(selected.current);
    onChange(text);
    field.current?.focus();
  }

  return (
    <>
      <SearchField
        {...rest}
        ref={field}
        label={t('search.field')}
        value={value}
        busy={busy}
        maxLength={QUERY_LENGTH.max}
        autoCapitalize="words"
        selection={cursor}
        onChangeText={(text) => {
          setCursor(undefined);
          onChange(text);
          // Clearing is a step towards the next surname.
          if (text === '') field.current?.focus();
        }}
        onSelectionChange={({ nativeEvent }) => {
          selected.current = nativeEvent.selection;
          setCursor(undefined);
        }}
        onSubmitEditing={onSubmit}
      />
      <KazakhLetters onPress={insert} />
    </>
  );
}
