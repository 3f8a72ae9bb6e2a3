import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import ErrorNotice from './ErrorNotice';
import SessionExpiredNotice from './SessionExpiredNotice';

/** The frame of a form that `mutation` saves. It asks before unsaved input is discarded. */
export default function FormScreen({ title, submitLabel, isDirty, mutation, onSubmit, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const hasSaveError = mutation.isError && mutation.error.code !== 'unauthorized';

  usePreventRemove(isDirty && !mutation.isSuccess, ({ data }) => setBlockedAction(data.action));

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={
        <>
          <SessionExpiredNotice onSignIn={() => navigation.navigate('SignIn')} />
          {hasSaveError && <ErrorNotice error={mutation.error} />}
          <Button label={submitLabel} loading={mutation.isPending} onPress={onSubmit} />
        </>
      }
    >
      {children}
      {blockedAction && (
        <ConfirmSheet
          destructive
          title={t('person.discardTitle')}
          message={t('person.discardMessage')}
          confirmLabel={t('person.discard')}
          onCancel={() => setBlockedAction(null)}
          onConfirm={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
        />
      )}
    </Screen>
  );
}
