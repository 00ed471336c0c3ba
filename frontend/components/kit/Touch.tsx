import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says in place of the content. */
  label?: string;
  /** A tick under the finger, for choices. */
  haptic?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be tapped: at least 44 high, and dimmed while pressed. Never put one inside another. */
export function Touch({ label, haptic, style, onPress, ...rest }: TouchProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      onPress={(event) => {
        if (haptic && Platform.OS !== 'web') void selectionAsync();
        onPress?.(event);
      }}
      style={({ pressed }) => [{ minHeight: 44 }, style, pressed && { opacity: 0.65 }]}
    />
  );
}
