import { getLegMinutes } from '@perron/rules/journeys';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, TOUCH_TARGET } from '../../../theme/metrics';
import RailSegment from './RailSegment';
import TimelineRow from './TimelineRow';

export default function TimelineTransfer({ item, isStepFree, onOpenWalk }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = useFormatters();
  const { walk, nextRide, railMode } = item;
  const spareMinutes = nextRide && !nextRide.staySeated ? nextRide.spareMinutes : null;
  const Container = walk ? Touchable : View;

  function describeTransfer() {
    if (nextRide?.staySeated) return { icon: 'link', text: t('journey.staySeated') };
    if (!walk) return { icon: 'swap-horizontal', text: t('journey.samePlatform') };
    const duration = formatDuration(getLegMinutes(walk));
    return {
      icon: 'walk',
      text: isStepFree ? t('journey.walkStepFree', { duration }) : t('journey.walk', { duration }),
    };
  }

  const { icon, text } = describeTransfer();
  return (
    <TimelineRow rail={<RailSegment mode={railMode} />}>
      <Container onPress={walk && (() => onOpenWalk(walk))} style={styles.transfer}>
        <Icon name={icon} size={17} color="muted" />
        <Row wrap spread style={styles.texts}>
          <Typography variant="detail" weight="medium">
            {text}
          </Typography>
          {spareMinutes !== null && (
            <Typography
              variant="tag"
              weight="regular"
              color={spareMinutes < 0 ? 'dangerText' : 'muted'}
            >
              {spareMinutes < 0
                ? t('journeyStatus.missed_connection')
                : t('journey.spare', { duration: formatDuration(spareMinutes) })}
            </Typography>
          )}
        </Row>
        {walk && <Icon name="chevron-forward" size={14} color="muted" />}
      </Container>
    </TimelineRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  transfer: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: 6,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  texts: { flex: 1, rowGap: 0 },
}));
