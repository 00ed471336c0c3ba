import { useWindowDimensions, type TextStyle } from 'react-native';

/** What the board needs at its smallest when its cards stand side by side, and what the header takes. */
const SMALLEST = { width: 700, height: 365 };
const HEADER = 100;

interface BoardScale {
  wide: boolean;
  /** The height under the header. */
  room: number;
  /** A phone's size, grown to fill a television. */
  px: (size: number) => number;
  type: (size: number) => TextStyle;
}

export function useBoardScale(): BoardScale {
  const { width, height } = useWindowDimensions();
  const scale = Math.max(1, Math.min(width / SMALLEST.width, (height - HEADER) / SMALLEST.height));
  const px = (size: number): number => Math.round(size * scale);
  return {
    wide: width >= SMALLEST.width,
    room: height - HEADER,
    px,
    type: (size) => ({ fontSize: px(size), lineHeight: px(size * 1.25) }),
  };
}
