import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clearCache } from '../../services/offlineCache';
import { EmptyNote } from '../kit';
import { useLook } from '../theme';

function CrashNote({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  return (
    <View style={tw`flex-1 justify-center bg-page px-5`}>
      <EmptyNote
        icon="error-outline"
        tone="error"
        title={t('errors.crashed')}
        text={t('errors.crashedHint')}
        action={{ title: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

/** Catches a fault in rendering. Trying again drops the cache, so that bad saved data cannot repeat it for ever. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashNote onRetry={() => void clearCache().finally(() => this.setState({ crashed: false }))} />;
  }
}
