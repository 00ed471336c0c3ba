import { useColorScheme } from 'react-native';
import { create, plugin, type TailwindFn } from 'twrnc';
import { usePreferences } from '../../store/preferences';
import { PALETTES, type Palette } from './palette';

export type { Colour, Tone } from './palette';

interface Look {
  tw: TailwindFn;
  colors: Palette;
  dark: boolean;
}

function createLook(colors: Palette, dark: boolean): Look {
  const utilities = plugin(({ addUtilities }) =>
    addUtilities({
      /** The centred column that content keeps to on a wide screen. */
      column: { width: '100%', maxWidth: 640, alignSelf: 'center' },
      lifted: { boxShadow: dark ? '0 1px 3px #0000004D' : '0 1px 3px #0F172A0F' },
      floating: { boxShadow: dark ? '0 12px 32px #00000080' : '0 12px 32px #0F172A29' },
      glowing: { boxShadow: `0 6px 16px ${colors.brand}3D` },
    }),
  );
  return { tw: create({ theme: { colors }, plugins: [utilities] }), colors, dark };
}

// One twrnc instance for each theme: the React compiler would memoise a single, mutated one and never turn dark.
const LOOKS = { light: createLook(PALETTES.light, false), dark: createLook(PALETTES.dark, true) };

export function useLook(): Look {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return LOOKS[choice === 'system' ? system : choice];
}
