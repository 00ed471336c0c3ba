import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useLook, type Colour, type Tone } from '../theme';
import glyphs from '../theme/glyphs.json';
import { TONES } from '../theme/palette';
import { ICON_TYPEFACE } from '../theme/type';

/** The bundled MaterialIcons. scripts/subset-fonts.ts adds more. */
export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Colour;
}

/** Decoration: a screen reader skips it, so its meaning must also be in words. */
export function Icon({ name, size = 20, color = 'quiet' }: IconProps): ReactNode {
  const { colors } = useLook();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{
        fontFamily: ICON_TYPEFACE,
        fontSize: size,
        lineHeight: size,
        width: size,
        height: size,
        color: colors[color],
        userSelect: 'none',
      }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

export function IconTile({
  name,
  size = 40,
  tone = 'green',
}: Omit<IconProps, 'color'> & { tone?: Tone }): ReactNode {
  const { tw } = useLook();
  const { ink, fill } = TONES[tone];
  return (
    <View
      style={[
        tw`items-center justify-center bg-${fill}`,
        { width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      <Icon name={name} size={Math.round(size / 2)} color={ink} />
    </View>
  );
}
