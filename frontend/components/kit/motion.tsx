import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';

/** Runs an animation of a value from 0 to 1. With reduced motion the value goes straight to 1. */
export function useProgress(duration: number, loop = false): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const timing = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: loop ? Easing.linear : Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    const animation = loop ? Animated.loop(timing) : timing;
    let mounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (reduced) progress.setValue(1);
      else if (mounted) animation.start();
    });
    return () => {
      mounted = false;
      animation.stop();
    };
  }, [progress, duration, loop]);
  return progress;
}

/** Fades its content in while it rises by `distance`. */
export function Rise({ distance = 12, style, ...rest }: ViewProps & { distance?: number }): ReactNode {
  const progress = useProgress(350);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return <Animated.View {...rest} style={[style, { opacity: progress, transform: [{ translateY }] }]} />;
}
