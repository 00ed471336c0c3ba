import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Failure } from '../components/frame/Loaded';
import { Skeleton, TabScreen } from '../components/kit';
import { NoAnswer } from '../services/http';
import { useOffline } from '../store/connection';
import type * as laterScreens from './laterScreens';

type Screens = typeof laterScreens;

const useLater = create<{ screens?: Screens; failed: boolean }>(() => ({ failed: false }));
const standIns = new Map<keyof Screens, ComponentType>();

// One file and not one for each screen: Metro would load all that several files share before the first screen.
export function fetchLaterScreens(): void {
  useLater.setState({ failed: false });
  import('./laterScreens').then(
    (screens) => useLater.setState({ screens }),
    () => useLater.setState({ failed: true }),
  );
}

function Waiting(): ReactNode {
  const { t } = useTranslation();
  const failed = useLater((later) => later.failed);
  const offline = useOffline();
  useEffect(() => fetchLaterScreens(), [offline]);
  return (
    <TabScreen title={t('common.appName')}>
      {failed ? <Failure error={new NoAnswer(false)} onRetry={fetchLaterScreens} /> : <Skeleton />}
    </TabScreen>
  );
}

/** A screen by its name, which shows a skeleton until its code has come. */
export function laterScreen(name: keyof Screens): ComponentType {
  const standIn =
    standIns.get(name) ??
    function LaterScreen(props: object): ReactNode {
      const Screen: ComponentType | undefined = useLater((later) => later.screens?.[name]);
      return Screen ? <Screen {...props} /> : <Waiting />;
    };
  standIns.set(name, standIn);
  return standIn;
}
