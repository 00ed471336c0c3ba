import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabName } from '../../app/routes';
import { Icon, Text, Touch, type IconName } from '../kit';
import { useLook } from '../theme';

const ICONS: Record<TabName, IconName> = {
  Tournaments: 'emoji-events',
  Search: 'search',
  Following: 'favorite',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  return (
    <View role="navigation" style={[tw`border-t border-line bg-card`, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={tw`column flex-row`}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const selected = index === state.index;
          const color = selected ? 'green' : 'quiet';
          return (
            <Touch
              key={route.key}
              haptic
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={tw`min-h-16 flex-1 items-center justify-center gap-0.5`}
            >
              <View style={tw.style('rounded-full px-4 py-0.75', selected && 'bg-greenFill')}>
                <Icon name={ICONS[name]} size={24} color={color} />
              </View>
              <Text
                variant="tiny"
                weight="semibold"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}
