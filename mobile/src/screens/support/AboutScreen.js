import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import { showErrorToast } from '../../components/toasts';
import Typography from '../../components/Typography';
import { OPEN_STREET_MAP_LICENSE_URL } from '../../components/walk/OpenStreetMapCredit';
import { useDevice } from '../../device/DeviceContext';
import PrivacyCard from './PrivacyCard';

const APP_NAME = 'Perron';
const TIMETABLE_PUBLISHERS = 'OVapi, openOV';

export default function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const { browser } = useDevice();
  const credits = [
    {
      icon: 'train',
      title: t('about.timetables'),
      subtitle: TIMETABLE_PUBLISHERS,
      url: 'https://openov.nl',
    },
    {
      icon: 'map-outline',
      title: t('walk.credit'),
      url: OPEN_STREET_MAP_LICENSE_URL,
    },
    {
      icon: 'shared',
      title: t('about.sharedVehicles'),
      subtitle: t('about.sharedCredit'),
      url: 'https://gbfs.org',
    },
  ];

  return (
    <Screen header={<ScreenHeader title={t('about.title')} onBack={navigation.goBack} />}>
      <View style={styles.identity}>
        <Logo size={76} />
        <Typography variant="hero">{APP_NAME}</Typography>
        <Typography variant="detail" color="muted">
          {t('about.version', { version })}
        </Typography>
      </View>
      <SectionHeader title={t('about.privacy')} />
      <PrivacyCard />
      <SectionHeader title={t('about.credits')} />
      <ListGroup>
        {credits.map(({ url, ...row }) => (
          <ListRow
            key={url}
            role="link"
            onPress={() => browser.openUrl(url).catch(showErrorToast)}
            {...row}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 4, paddingTop: 12 },
});
