import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { useLook } from '../theme';
import { useScrollProps, type Refresh } from './Scroll';

interface ListProps<T> extends Omit<FlashListProps<T>, 'onRefresh'> {
  ref?: Ref<FlashListRef<T>>;
  onRefresh?: Refresh;
  /** The space under each item and under the header. */
  gap?: number;
}

/** A measurement can arrive after its row has gone, and FlashList throws on it if the list has shrunk. */
function Cell({ onLayout, ...rest }: ViewProps): ReactNode {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => report.current?.(event)} />;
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
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={tw`px-5 pb-4`}
        ListHeaderComponentStyle={{ paddingBottom: gap }}
        renderItem={(info) => <View style={{ paddingBottom: gap }}>{renderItem?.(info)}</View>}
        {...rest}
      />
    </View>
  );
}
