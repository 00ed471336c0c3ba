import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../app/routes';
import { useMe } from '../../hooks/useMe';
import { useSignedIn } from '../../store/account';
import { Button, Card, IconTile, ListRow } from '../kit';
import { spacedPhone } from '../sign-in/wording';
import { useLook } from '../theme';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  const signedIn = useSignedIn();
  const me = useMe();
  const picture = <IconTile name={signedIn ? 'person' : 'person-outline'} size={52} />;
  if (signedIn && !me) return null;
  return (
    <Card variant="detail" style={tw`gap-4 p-4`}>
      <ListRow
        leading={picture}
        title={me ? spacedPhone(me.phone) : t('account.guest')}
        subtitle={t(me ? 'account.signedInAs' : 'account.whySignIn')}
        style={tw`min-h-0 py-0`}
      />
      {!me && <Button icon="login" title={t('account.signIn')} onPress={() => stack.push('SignIn')} />}
    </Card>
  );
}
