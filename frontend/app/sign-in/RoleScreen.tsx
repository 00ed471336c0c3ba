import { ROLES, type Role } from '@boxing/core/vocabulary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hairline, Icon, ListRow, PageScreen } from '../../components/kit';
import { ClubStep } from '../../components/role/ClubStep';
import { ProfileStep } from '../../components/role/ProfileStep';
import { ROLE_ICONS } from '../../components/role/roleIcons';
import { SignInFirst } from '../../components/role/SignInFirst';
import { StepCard } from '../../components/sign-in/StepCard';
import { useMe } from '../../hooks/useMe';
import { useRoleChoice } from '../../hooks/useRoleChoice';
import { useStack } from '../routes';

export function RoleScreen(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const me = useMe();
  const [step, setStep] = useState<Role>();
  const { run, pending } = useRoleChoice();
  if (me && step === 'coach') return <ClubStep onBack={() => setStep(undefined)} />;
  if (me && step === 'boxer') return <ProfileStep onBack={() => setStep(undefined)} />;

  async function choose(role: Role): Promise<void> {
    if (role !== 'spectator') setStep(role);
    else if (await run({ role })) stack.goBack();
  }

  return (
    <PageScreen title={t('coach.role.title')}>
      {me ? (
        <StepCard title={t('coach.role.question')} text={t('coach.role.hint')}>
          <View>
            {ROLES.map((role) => (
              <View key={role}>
                <Hairline />
                <ListRow
                  icon={ROLE_ICONS[role]}
                  title={t(`coach.role.names.${role}`)}
                  subtitle={t(`coach.role.hints.${role}`)}
                  trailing={
                    me.roleChosen && me.role === role ? (
                      <Icon name="check-circle" size={22} color="green" />
                    ) : undefined
                  }
                  disabled={pending}
                  onPress={() => void choose(role)}
                />
              </View>
            ))}
          </View>
        </StepCard>
      ) : (
        <SignInFirst />
      )}
    </PageScreen>
  );
}
