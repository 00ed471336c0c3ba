import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLook, type Tone } from '../theme';
import { Card, Hairline } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon: an avatar, say. */
  leading?: ReactNode;
}

interface ListRowProps extends RowContent, Omit<TouchProps, 'children'> {
  /** In place of the chevron. In a row with `onPress` it must not be a button. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  style,
  ...touch
}: ListRowProps): ReactNode {
  const { tw } = useLook();
  const box = [
    tw.style('min-h-15 flex-row items-center gap-3 py-2.5', touch.disabled && 'opacity-50'),
    style,
  ];
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} size={36} />)}
      <View style={tw`flex-1`}>
        <Text variant="title" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="quiet">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? touch.onPress && <Icon name="chevron-right" size={22} /> : trailing}
    </>
  );
  return touch.onPress ? (
    <Touch {...touch} style={box}>
      {content}
    </Touch>
  ) : (
    <View style={box}>{content}</View>
  );
}

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...rest }: SwitchRowProps): ReactNode {
  const { tw } = useLook();
  const track = (
    <View
      style={tw.style('h-7 w-12 justify-center rounded-full px-1', value ? 'items-end bg-brand' : 'bg-line')}
    >
      <View style={tw.style('h-5 w-5 rounded-full', value ? 'bg-ink' : 'bg-quiet')} />
    </View>
  );
  return (
    <ListRow
      {...rest}
      haptic
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
    />
  );
}

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useLook();
  return (
    <Card style={tw`py-1`}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A name on the left and its value on the right. */
export function DetailRow({
  label,
  value,
  note,
}: {
  label: string;
  value: string;
  note?: string;
}): ReactNode {
  const { tw } = useLook();
  return (
    <View accessible style={tw`flex-row flex-wrap justify-between gap-x-4 py-1.5`}>
      <Text variant="small" color="quiet">
        {label}
      </Text>
      <View style={tw`shrink grow`}>
        <Text variant="label" tabular style={tw`text-right`}>
          {value}
        </Text>
        {Boolean(note) && (
          <Text variant="tiny" color="quiet" style={tw`text-right`}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A small icon and one fact. */
export function IconLine({ icon, children }: { icon: IconName; children: ReactNode }): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw`flex-row gap-1.5`}>
      <View style={tw`pt-0.5`}>
        <Icon name={icon} size={16} color="green" />
      </View>
      <Text variant="small" color="quiet" style={tw`shrink`}>
        {children}
      </Text>
    </View>
  );
}

/** The upper-case heading over a group. */
export function Caption({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useLook();
  return (
    <Text role="heading" aria-level={2} variant="caption" color="quiet" style={tw`-mb-1 mt-2 px-1`}>
      {children}
    </Text>
  );
}
