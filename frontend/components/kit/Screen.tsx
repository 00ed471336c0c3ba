import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOffline } from '../../store/connection';
import { useLook } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Scroll, type Refresh } from './Scroll';
import { Text } from './Text';

interface BodyProps {
  /** Stays under the header while the content scrolls: a search field, segments. */
  top?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a `List` does. */
  scroll?: boolean;
  /** Uses a wide screen's whole width. */
  wide?: boolean;
  onRefresh?: Refresh;
  children?: ReactNode;
}

interface ScreenProps extends BodyProps {
  title: string;
  subtitle?: string;
  /** Buttons at the header's end. */
  right?: ReactNode;
}

function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  if (!useOffline()) return null;
  return (
    <View role="status" style={tw`flex-row items-center justify-center gap-2 bg-amberFill px-5 py-2`}>
      <Icon name="cloud-off" size={16} color="amber" />
      <Text variant="tiny" weight="semibold" color="amber" style={tw`shrink`}>
        {t('common.offlineBanner')}
      </Text>
    </View>
  );
}

function useIsTab(): boolean {
  return useNavigation().getState()?.type === 'tab';
}

/** A screen under a header of its own: safe areas, the offline banner, the gutter and the keyboard. */
export function Screen(props: BodyProps & { header: ReactNode }): ReactNode {
  const { header, top, footer, scroll = true, wide, onRefresh, children } = props;
  const { tw } = useLook();
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsTab() ? 0 : insets.bottom;
  const column = wide ? 'w-full px-5' : 'column px-5';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        tw`flex-1 bg-page`,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={tw.style(column)}>{header}</View>
      <OfflineBanner />
      {top && <View style={tw.style(column, 'gap-3 pb-2 pt-1.5')}>{top}</View>}
      <View role="main" style={tw`flex-1`}>
        {scroll ? (
          <Scroll onRefresh={onRefresh} contentContainerStyle={{ paddingBottom: footer ? 0 : paddingBottom }}>
            <View style={tw.style(column, 'gap-3.5 pb-6 pt-1.5')}>{children}</View>
          </Scroll>
        ) : (
          <View style={[tw.style(column, 'flex-1 gap-3.5 pt-1.5'), !footer && { paddingBottom }]}>
            {children}
          </View>
        )}
      </View>
      {footer && (
        <View style={[tw`border-t border-line bg-card`, { paddingBottom }]}>
          <View style={tw.style(column, 'gap-2 py-3')}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** A pushed page: a back tile and a centred title. */
export function PageScreen({
  title,
  subtitle,
  right,
  onBack,
  ...body
}: ScreenProps & { onBack?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const navigation = useNavigation();
  const header = (
    <View style={tw`min-h-16 flex-row items-center gap-2 py-2`}>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={tw`flex-1`}>
        <Text role="heading" variant="h3" center numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="tiny" color="quiet" center numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={tw`min-w-11 flex-row justify-end gap-2`}>{right}</View>
    </View>
  );
  return <Screen {...body} header={header} />;
}

/** A tab: a large title and one quiet line. Pushed on the stack, as Search can be, it is a page. */
export function TabScreen({ title, subtitle, right, ...body }: ScreenProps): ReactNode {
  const { tw } = useLook();
  if (!useIsTab()) return <PageScreen {...body} title={title} right={right} />;
  const header = (
    <View style={tw`flex-row items-center gap-2 pb-2.5 pt-4`}>
      <View style={tw`flex-1 gap-0.5`}>
        <Text role="heading" variant="h1">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="quiet" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {right}
    </View>
  );
  return <Screen {...body} header={header} />;
}
