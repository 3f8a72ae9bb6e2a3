import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Decoration from '../../../components/Decoration';
import IconCircle from '../../../components/IconCircle';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import { useFormatters } from '../../../i18n/useFormatters';

export default function NearestStop({ stop, distanceMeters, walkMinutes, isInRange, onShowWalk }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  return (
    <>
      <Row accessible gap={10}>
        <Decoration>
          <IconCircle icon={stop.mode} tone={isInRange ? 'success' : 'neutral'} />
        </Decoration>
        <View style={styles.texts}>
          <Typography variant="detail" color="muted">
            {`${t('swipe.nearestStop')} · ${formatDistance(distanceMeters)}`}
          </Typography>
          <Typography variant="label">{stop.label}</Typography>
        </View>
      </Row>
      {!isInRange && (
        <Notice
          tone="warning"
          message={t('errors.swipe_too_far')}
          action={{
            icon: 'walk',
            label: t('journey.walk', { duration: formatDuration(walkMinutes) }),
            onPress: onShowWalk,
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
