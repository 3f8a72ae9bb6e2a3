import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount, useSignOut } from '../../api/session';
import ConfirmMutationSheet from '../../components/account/ConfirmMutationSheet';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { useIsSignedIn } from '../../stores/authStore';

export default function SessionActions() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut')}
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
        {isSignedIn && (
          <ListRow
            tone="danger"
            icon="trash-outline"
            title={t('account.delete')}
            trailing={null}
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </ListGroup>
      {openSheet === 'signOut' && (
        <ConfirmMutationSheet
          title={t('account.signOut')}
          message={t('account.signOutWarning')}
          confirmLabel={t('account.signOut')}
          mutation={signOut}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmMutationSheet
          title={t('account.delete')}
          message={t('account.deleteWarning')}
          confirmLabel={t('common.delete')}
          successMessage={t('account.deleted')}
          mutation={deleteAccount}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
