import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Tag from '../../../components/Tag';
import Typography from '../../../components/Typography';
import { useDevice } from '../../../device/DeviceContext';

export default function SwipeChecklist({ isSignedIn, hasSavedMethod, hasPosition, onOpen }) {
  const { t } = useTranslation();
  const { browser } = useDevice();
  const steps = [
    {
      icon: 'person-outline',
      title: t('signIn.title'),
      isDone: isSignedIn,
      onPress: () => onOpen('SignIn'),
    },
    {
      icon: 'card-outline',
      title: t('paymentPage.saveMethod'),
      isDone: hasSavedMethod,
      onPress: () => onOpen('PaymentMethods'),
    },
    // The tab needs the permission, so a missing position means that location is switched off.
    {
      icon: 'location-outline',
      title: t('onboarding.locationAllow'),
      isDone: hasPosition,
      onPress: () => browser.openSettings(),
    },
  ];
  const doneTag = <Tag tone="success" icon="checkmark" label={t('common.done')} />;

  return (
    <ListGroup>
      <Typography role="heading" aria-level={2} variant="header" style={styles.title}>
        {t('swipe.checklist')}
      </Typography>
      {steps.map(({ icon, title, isDone, onPress }) =>
        isDone ? (
          <ListRow key={icon} icon={icon} title={title} tone="success" trailing={doneTag} />
        ) : (
          <ListRow key={icon} icon={icon} title={title} tone="warning" onPress={onPress} />
        ),
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  title: { padding: 14 },
});
