import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Mark, PageScreen, Text } from '../../components/kit';
import { CodeStep } from '../../components/sign-in/CodeStep';
import { LockedStep } from '../../components/sign-in/LockedStep';
import { PhoneStep } from '../../components/sign-in/PhoneStep';
import { useLook } from '../../components/theme';
import { useMe } from '../../hooks/useMe';
import { useSecondsUntil } from '../../hooks/useServerNow';
import { useSignInProgress } from '../../store/signInProgress';
import { useParams, useStack } from '../routes';

/** On a shorter screen the brand would push the form under the keyboard. */
const ROOMY_HEIGHT = 760;

/** Notes that the screen is open until the user leaves it, and leaves it once they are signed in. */
function useSignInVisit(reason: 'follow' | undefined): void {
  const stack = useStack();
  const roleChosen = useMe()?.roleChosen;

  useEffect(() => {
    useSignInProgress.setState(({ code }) => ({
      openWith: { reason },
      code: code && code.validUntil > Date.now() ? code : null,
    }));
    return stack.addListener('beforeRemove', () => useSignInProgress.setState({ openWith: null }));
  }, [stack, reason]);

  useEffect(() => {
    if (roleChosen === undefined) return;
    // A parent who only tapped Follow is not held up by a question about roles.
    if (roleChosen || reason === 'follow') stack.goBack();
    else stack.replace('Role');
  }, [stack, reason, roleChosen]);
}

function Brand(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  if (useWindowDimensions().height < ROOMY_HEIGHT) return null;
  return (
    <View style={tw`items-center gap-3 py-2`}>
      <Mark size={72} />
      <Text variant="label" color="green" center>
        {t('common.tagline')}
      </Text>
    </View>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { reason } = useParams<'SignIn'>();
  const { phone, code, lockedUntil } = useSignInProgress();
  const lockedFor = useSecondsUntil(lockedUntil);
  useSignInVisit(reason);

  return (
    <PageScreen title={t('account.signInTitle')}>
      <View style={tw`column max-w-110 gap-3.5`}>
        {lockedFor > 0 ? (
          <LockedStep phone={phone} secondsLeft={lockedFor} />
        ) : code ? (
          <CodeStep key={code.resendAt} phone={phone} resendAt={code.resendAt} />
        ) : (
          <>
            <Brand />
            <PhoneStep toFollow={reason === 'follow'} />
          </>
        )}
      </View>
    </PageScreen>
  );
}
