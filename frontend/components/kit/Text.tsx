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

/** The system's text size doubles small text. Headings are large already, and would break a name in two. */
const GROWTH: Partial<Record<keyof typeof TYPE_SCALE, number>> = { h1: 1.4, h2: 1.4, h3: 1.5 };

const InsideText = createContext(false);

/** Text inside other text keeps whatever it does not set itself. */
export function Text({ variant, color, weight, tabular, center, style, ...rest }: TextProps): ReactNode {
  const { colors } = useLook();
  const nested = use(InsideText);
  const text = (
    <NativeText
      maxFontSizeMultiplier={nested ? undefined : (GROWTH[variant ?? 'body'] ?? 2)}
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
