import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { hideToast, useToast } from '../../store/toast';
import { useLook } from '../theme';
import { Button, IconButton } from './Button';
import { IconTile } from './Icon';
import { Rise } from './motion';
import { Text } from './Text';
import { useNarrow } from './useNarrow';

const SHOWN_MS = { plain: 4_000, withAction: 8_000 };
const ICONS = { green: 'check-circle', amber: 'info', error: 'error' } as const;

/** The mounted `Toasts`, oldest first. */
const usePlaces = create<string[]>(() => []);

function useIsTopPlace(): boolean {
  const place = useId();
  useEffect(() => {
    usePlaces.setState((places) => [...places, place], true);
    return () => usePlaces.setState((places) => places.filter((other) => other !== place), true);
  }, [place]);
  return usePlaces((places) => places.at(-1) === place);
}

/** Shows what `showToast` was last given. A sheet covers the app's own, so it mounts another, which takes over. */
export function Toasts(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { top } = useSafeAreaInsets();
  const narrow = useNarrow();
  const onTop = useIsTopPlace();
  const toast = useToast((state) => (onTop ? state.toast : null));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { id, text, tone = 'green', icon, action } = toast;
  return (
    <View pointerEvents="box-none" style={[tw`absolute inset-x-0 px-3`, { top: top + 8 }]}>
      <Rise
        key={id}
        role="alert"
        distance={-16}
        style={tw`column floating max-w-120 flex-row items-center gap-3 rounded-2xl border border-line bg-raised py-2 pl-3 pr-1`}
      >
        {!(narrow && action) && <IconTile name={icon ?? ICONS[tone]} tone={tone} size={36} />}
        {/* The action stands beside a short text, and under a long one. */}
        <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-3`}>
          <Text variant="label" style={tw`shrink`}>
            {text}
          </Text>
          {action && (
            <Button
              small
              variant="plain"
              title={action.title}
              style={tw`-mb-2 -mt-1 px-0`}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </View>
        <IconButton
          bare
          icon="close"
          color="quiet"
          label={t('common.close')}
          onPress={hideToast}
          style={tw`-ml-3`}
        />
      </Rise>
    </View>
  );
}
