import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { TOUCH_TARGET } from '../../theme/metrics';
import { showErrorToast } from '../toasts';
import Touchable from '../Touchable';
import Typography from '../Typography';

export const OPEN_STREET_MAP_LICENSE_URL = 'https://www.openstreetmap.org/copyright';

export default function OpenStreetMapCredit() {
  const { t } = useTranslation();
  const { browser } = useDevice();
  return (
    <Touchable
      role="link"
      onPress={() => browser.openUrl(OPEN_STREET_MAP_LICENSE_URL).catch(showErrorToast)}
      style={styles.link}
    >
      <Typography variant="tag" weight="regular" color="muted" align="center">
        {t('walk.credit')}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
