import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useOffline } from '../../store/connection';
import { useLook, type Colour } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

const VARIANTS = {
  primary: { ink: 'ink', box: 'bg-brand border-brand' },
  secondary: { ink: 'text', box: 'bg-card border-line' },
  tinted: { ink: 'green', box: 'bg-greenFill border-greenFill' },
  danger: { ink: 'error', box: 'bg-errorFill border-errorFill' },
  red: { ink: 'red', box: 'bg-redFill border-red' },
  blue: { ink: 'blue', box: 'bg-blueFill border-blue' },
  plain: { ink: 'green', box: 'border-0' },
} as const;
const DISABLED = { ink: 'quiet', box: 'bg-line border-line' } as const;

interface ButtonProps extends Omit<TouchProps, 'children'> {
  title: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  /** It changes something on the server, so while offline it is disabled and says so. */
  writes?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { title, variant = 'primary', icon, small, busy, writes, disabled, style, ...rest } = props;
  const { t } = useTranslation();
  const { tw, colors } = useLook();
  const cutOff = useOffline() && writes;
  const off = Boolean(disabled || cutOff);
  const { ink, box } = off ? DISABLED : VARIANTS[variant];
  const shownIcon = cutOff ? 'cloud-off' : icon;
  return (
    <Touch
      {...rest}
      disabled={off || busy}
      aria-busy={busy}
      style={[
        tw.style(
          'flex-row items-center justify-center gap-2 rounded-xl border py-1.5',
          small ? 'px-3.5' : 'min-h-13 px-4',
          variant === 'plain' ? VARIANTS.plain.box : box,
          variant === 'primary' && !off && !small && 'glowing',
        ),
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        shownIcon && <Icon name={shownIcon} size={small ? 18 : 20} color={ink} />
      )}
      <View style={tw`shrink`}>
        <Text variant={small ? 'label' : 'title'} color={ink} center tabular>
          {title}
        </Text>
        {cutOff && !small && (
          <Text variant="tiny" color={ink} center>
            {t('common.offline')}
          </Text>
        )}
      </View>
    </Touch>
  );
}

interface IconButtonProps extends Omit<TouchProps, 'children'> {
  icon: IconName;
  label: string;
  color?: Colour;
  /** Green, for a toggle that is on. */
  active?: boolean;
  /** Without the tile. */
  bare?: boolean;
  /** A count on the corner. Say it in the label too. */
  badge?: number;
}

export function IconButton({ icon, color, active, bare, badge, style, ...rest }: IconButtonProps): ReactNode {
  const { tw } = useLook();
  const tile = active ? 'border border-greenLine bg-greenFill' : 'border border-line bg-card';
  return (
    <Touch
      {...rest}
      style={[
        tw.style(
          'h-11 w-11 items-center justify-center rounded-xl',
          !bare && tile,
          rest.disabled && 'opacity-40',
        ),
        style,
      ]}
    >
      <Icon name={icon} size={22} color={color ?? (active ? 'green' : 'text')} />
      {Boolean(badge) && (
        <View aria-hidden style={tw`absolute -right-1.5 -top-1.5 min-w-5 rounded-full bg-brand px-1 py-0.5`}>
          <Text variant="tiny" weight="bold" color="ink" center allowFontScaling={false}>
            {Number(badge) > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Touch>
  );
}
