import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useLook } from '../theme';
import { useScrollProps, type Refresh } from './Scroll';

interface ListProps<T> extends Omit<FlashListProps<T>, 'onRefresh'> {
  ref?: Ref<FlashListRef<T>>;
  onRefresh?: Refresh;
  /** The space under each item and under the header. */
  gap?: number;
}

/**
 * A long list for a screen with `scroll={false}`, out to its edges. It is not in the kit's index, which keeps
 * FlashList out of the first screen's JavaScript.
 */
export function List<T>({ onRefresh, gap = 14, renderItem, ...rest }: ListProps<T>): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw`-mx-5 flex-1`}>
      <FlashList
        {...useScrollProps(onRefresh)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={tw`px-5 pb-4`}
        ListHeaderComponentStyle={{ paddingBottom: gap }}
        renderItem={(info) => <View style={{ paddingBottom: gap }}>{renderItem?.(info)}</View>}
        {...rest}
      />
    </View>
  );
}
