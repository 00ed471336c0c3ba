import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingApproval } from '../../components/coach/AwaitingApproval';
import { EmptyNote, PageScreen } from '../../components/kit';
import { SignInFirst } from '../../components/role/SignInFirst';
import { useMe } from '../../hooks/useMe';
import { useStack } from '../routes';
import { AthleteScreen } from './AthleteScreen';
import { ClubScreen } from './ClubScreen';
import { EntryScreen } from './EntryScreen';
import type { CoachParams } from './params';

const Stack = createNativeStackNavigator<CoachParams>();

export function CoachNavigator(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const me = useMe();
  if (me?.coachApproved)
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Club" component={ClubScreen} />
        <Stack.Screen name="Athlete" component={AthleteScreen} />
        <Stack.Screen name="Entry" component={EntryScreen} />
      </Stack.Navigator>
    );

  const changeRole = { title: t('coach.role.change'), onPress: () => stack.replace('Role') };
  return (
    <PageScreen title={t('coach.area')}>
      {!me ? (
        <SignInFirst />
      ) : me.role === 'coach' ? (
        <AwaitingApproval me={me} />
      ) : (
        <EmptyNote icon="sports" title={t('coach.club.onlyCoaches')} action={changeRole} />
      )}
    </PageScreen>
  );
}
