import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../theme';
import { Button, IconButton } from './Button';
import { IconTile, type IconName } from './Icon';
import { Rise } from './motion';
import { Scroll } from './Scroll';
import { Text } from './Text';
import { Toasts } from './Toasts';

interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

function Overlay({ visible, title, onClose, place, children }: OverlayProps & { place: string }): ReactNode {
  const { tw } = useLook();
  const { top } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A tap outside closes it. Screen readers and keyboards use the buttons inside. */}
      <Rise
        distance={0}
        style={tw`absolute inset-0 bg-scrim`}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[tw.style('flex-1', place), { paddingTop: top + 24 }]}
      >
        {children}
      </KeyboardAvoidingView>
      <Toasts />
    </Modal>
  );
}

/** A sheet from the bottom edge. Its content scrolls above the `footer`. */
export function Sheet({ footer, children, ...overlay }: OverlayProps & { footer?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay {...overlay} place="justify-end">
      <Rise distance={80} style={[tw`column shrink rounded-t-3xl bg-raised`, { paddingBottom: bottom }]}>
        <View style={tw`flex-row items-center gap-3 py-3 pl-5 pr-3`}>
          <Text role="heading" aria-level={2} variant="h3" style={tw`flex-1`}>
            {overlay.title}
          </Text>
          <IconButton bare icon="close" color="quiet" label={t('common.close')} onPress={overlay.onClose} />
        </View>
        <Scroll contentContainerStyle={tw`gap-3.5 px-5 pb-5`}>{children}</Scroll>
        {footer && <View style={tw`gap-2 border-t border-line px-5 py-3`}>{footer}</View>}
      </Rise>
    </Overlay>
  );
}

interface ConfirmProps extends Omit<OverlayProps, 'children'> {
  text?: string;
  icon?: IconName;
  /** The verb on the button that goes ahead. */
  confirmTitle: string;
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
  writes?: boolean;
}

export function Confirm(props: ConfirmProps): ReactNode {
  const { text, icon = 'help-outline', confirmTitle, onConfirm, danger, busy, writes, ...overlay } = props;
  const { t } = useTranslation();
  const { tw } = useLook();
  return (
    <Overlay {...overlay} place="justify-center px-5">
      <Rise style={tw`column floating mb-6 max-w-90 shrink rounded-3xl border border-line bg-raised`}>
        <Scroll contentContainerStyle={tw`items-center gap-2 p-5`}>
          <IconTile name={icon} tone={danger ? 'error' : 'green'} size={56} />
          <Text role="heading" aria-level={2} variant="h3" center style={tw`mt-1`}>
            {overlay.title}
          </Text>
          {Boolean(text) && (
            <Text variant="small" color="quiet" center>
              {text}
            </Text>
          )}
          <View style={tw`mt-3 flex-row flex-wrap-reverse gap-2.5 self-stretch`}>
            <Button
              variant="secondary"
              title={t('common.cancel')}
              onPress={overlay.onClose}
              style={tw`grow`}
            />
            <Button
              variant={danger ? 'danger' : 'primary'}
              title={confirmTitle}
              busy={busy}
              writes={writes}
              onPress={onConfirm}
              style={tw`grow`}
            />
          </View>
        </Scroll>
      </Rise>
    </Overlay>
  );
}
