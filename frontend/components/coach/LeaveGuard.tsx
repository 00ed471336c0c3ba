import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '../kit';

/** Asks before a form with unsaved input closes, and closes the form once it is `done`. */
export function LeaveGuard({ unsaved, done }: { unsaved: boolean; done: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved && !done, ({ data }) => setLeaving(data.action));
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
