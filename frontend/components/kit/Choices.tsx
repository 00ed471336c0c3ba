import { Children, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLook } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface ChoiceProps<T> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: T; title: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
  disabled?: boolean;
}

interface ChipProps extends Omit<TouchProps, 'children'> {
  title: string;
  selected?: boolean;
  icon?: IconName;
}

/** A button, unless given the role `radio` or `checkbox`. */
export function Chip({
  title,
  selected = false,
  icon,
  role = 'button',
  style,
  ...rest
}: ChipProps): ReactNode {
  const { tw } = useLook();
  const ink = selected ? 'ink' : 'text';
  return (
    <Touch
      haptic
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[
        tw.style(
          'min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4',
          selected ? 'border-brand bg-brand' : 'border-line bg-card',
          rest.disabled && 'opacity-50',
        ),
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="label" color={ink} numberOfLines={1} style={tw`shrink`}>
        {title}
      </Text>
    </Touch>
  );
}

interface StripProps {
  label?: string;
  /** The index of the child that must be in view when the row first shows. */
  chosen?: number;
  children: ReactNode;
}

/** A row that scrolls sideways, out to the screen's edges. With a label it is a group of radio buttons. */
export function Strip({ label, chosen = 0, children }: StripProps): ReactNode {
  const { tw } = useLook();
  const row = useRef<ScrollView>(null);
  const placed = useRef(false);

  function showChosen(width: number): void {
    if (placed.current || !width) return;
    placed.current = true;
    if (chosen > 1)
      row.current?.scrollTo({ x: (width * (chosen - 1)) / Children.count(children), animated: false });
  }

  return (
    <ScrollView
      ref={row}
      horizontal
      onContentSizeChange={showChosen}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-5 shrink-0 grow-0`}
    >
      <View role={label ? 'radiogroup' : undefined} aria-label={label} style={tw`flex-row gap-2 px-5`}>
        {children}
      </View>
    </ScrollView>
  );
}

/** One choice among many. They scroll sideways, or wrap. */
export function Chips<T>({
  label,
  options,
  value,
  onChange,
  disabled,
  wrap,
}: ChoiceProps<T> & { wrap?: boolean }): ReactNode {
  const { tw } = useLook();
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      title={option.title}
      selected={option.value === value}
      disabled={disabled}
      onPress={() => onChange(option.value)}
    />
  ));
  if (!wrap)
    return (
      <Strip label={label} chosen={options.findIndex((option) => option.value === value)}>
        {chips}
      </Strip>
    );
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-2`}>
      {chips}
    </View>
  );
}

/** Two to four tabs in one track. With `radio`, they set a value and switch no content. */
export function Segments<T>({
  label,
  options,
  value,
  onChange,
  disabled,
  radio,
}: ChoiceProps<T> & { radio?: boolean }): ReactNode {
  const { tw } = useLook();
  return (
    <View
      role={radio ? 'radiogroup' : 'tablist'}
      aria-label={label}
      style={tw`flex-row flex-wrap rounded-2xl border border-line bg-card p-0.75`}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={String(option.value)}
            haptic
            disabled={disabled}
            {...(radio
              ? { role: 'radio', 'aria-checked': selected }
              : { role: 'tab', 'aria-selected': selected })}
            onPress={() => onChange(option.value)}
            style={tw.style('grow items-center justify-center rounded-xl px-1.5', selected && 'bg-brand')}
          >
            <Text variant="label" color={selected ? 'ink' : 'quiet'} center>
              {option.title}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

interface DayTileProps {
  /** The weekday, or "today". */
  top: string;
  day: string | number;
  /** The month. */
  bottom?: string;
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** Belongs in a labelled `Strip`. */
export function DayTile({ top, day, bottom, selected, ...rest }: DayTileProps): ReactNode {
  const { tw } = useLook();
  const quiet = selected ? 'ink' : 'quiet';
  return (
    <Touch
      haptic
      role="radio"
      aria-checked={selected}
      {...rest}
      style={tw.style(
        'min-h-[82px] min-w-16 items-center justify-center rounded-2xl border px-2 py-1.5',
        selected ? 'border-brand bg-brand' : 'border-line bg-card',
      )}
    >
      <Text variant="tiny" weight="semibold" color={quiet}>
        {top}
      </Text>
      <Text variant="h2" color={selected ? 'ink' : 'text'} tabular>
        {day}
      </Text>
      {bottom && (
        <Text variant="tiny" color={quiet}>
          {bottom}
        </Text>
      )}
    </Touch>
  );
}
