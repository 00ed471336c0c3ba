import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Text } from '../kit';
import { useLook } from '../theme';

const REMOVE_AFTER = 96;

interface SwipeToRemoveProps {
  enabled: boolean;
  onRemove: () => void;
  children: ReactNode;
}

/** A shortcut only: what it wraps needs a button that does the same. */
export function SwipeToRemove({ enabled, onRemove, children }: SwipeToRemoveProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  return (
    <Swipeable
      enabled={enabled}
      rightThreshold={REMOVE_AFTER}
      dragOffsetFromRightEdge={24}
      // The card only goes left. A drag to the right stays the system's Back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      overshootRight={false}
      containerStyle={tw`overflow-visible`}
      onSwipeableWillOpen={onRemove}
      renderRightActions={() => (
        <View aria-hidden style={tw`flex-1 items-end justify-center rounded-[20px] bg-errorFill pr-5`}>
          <View style={tw`items-center gap-1`}>
            <Icon name="person-remove" size={24} color="error" />
            <Text variant="label" color="error">
              {t('following.remove')}
            </Text>
          </View>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
