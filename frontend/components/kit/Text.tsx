import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeProps } from 'react-native';
import { useLook, type Colour } from '../theme';
import { TYPE_SCALE, TYPEFACES } from '../theme/type';

interface TextProps extends NativeProps {
  variant?: keyof typeof TYPE_SCALE;
  color?: Colour;
  weight?: keyof typeof TYPEFACES;
  /** Figures of one width, for times and counts. */
  tabular?: boolean;
  center?: boolean;
}

const InsideText = createContext(false);

/** Text inside other text keeps whatever it does not set itself. */
export function Text({ variant, color, weight, tabular, center, style, ...rest }: TextProps): ReactNode {
  const { colors } = useLook();
  const nested = use(InsideText);
  const text = (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        (variant || !nested) && TYPE_SCALE[variant ?? 'body'],
        (color || !nested) && { color: colors[color ?? 'text'] },
        weight && { fontFamily: TYPEFACES[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
  return nested ? text : <InsideText value>{text}</InsideText>;
}
