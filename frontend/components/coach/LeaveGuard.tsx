import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Confirm } from '../kit';

/** A browser asks its own question before it reloads or closes the page. */
function usePreventUnload(prevent: boolean): void {
  useEffect(() => {
    if (!prevent || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [prevent]);
}

/** Asks before a form with unsaved input closes, and closes the form once it is `done`. */
export function LeaveGuard({ unsaved, done }: { unsaved: boolean; done: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved && !done, ({ data }) => setLeaving(data.action));
  usePreventUnload(unsaved && !done);
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  return (
    <Confirm
      danger
      visible={leaving !== undefined}
      title={t('coach.leave.title')}
      text={t('coach.leave.text')}
      confirmTitle={t('coach.leave.confirm')}
      onConfirm={() => {
        setLeaving(undefined);
        navigation.dispatch(leaving!);
      }}
      onClose={() => setLeaving(undefined)}
    />
  );
}
