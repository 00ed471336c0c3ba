import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../hooks/useWrite';
import { deleteAccount, signOut } from '../../services/account';
import { showToast } from '../../store/toast';
import { Caption, Confirm, ListRow, RowGroup } from '../kit';

export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const close = (): void => setAsking(undefined);
  const deletion = useWrite(deleteAccount, {
    onSuccess: () => showToast({ text: t('account.deleted') }),
    onError: close,
  });
  return (
    <>
      <Caption>{t('account.section')}</Caption>
      <RowGroup>
        <ListRow
          icon="logout"
          tone="neutral"
          title={t('account.signOut')}
          onPress={() => setAsking('signOut')}
        />
        <ListRow
          icon="delete-outline"
          tone="error"
          title={t('account.delete')}
          onPress={() => setAsking('delete')}
        />
      </RowGroup>
      <Confirm
        visible={asking === 'signOut'}
        icon="logout"
        title={t('account.signOutQuestion')}
        text={t('account.signOutHint')}
        confirmTitle={t('account.signOut')}
        onConfirm={() => void signOut()}
        onClose={close}
      />
      <Confirm
        danger
        writes
        visible={asking === 'delete'}
        icon="delete-outline"
        title={t('account.deleteQuestion')}
        text={t('account.deleteHint')}
        confirmTitle={t('common.delete')}
        busy={deletion.pending}
        onConfirm={() => void deletion.run()}
        onClose={close}
      />
    </>
  );
}
