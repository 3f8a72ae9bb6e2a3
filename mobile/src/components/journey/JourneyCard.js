import { getRides } from '@perron/rules/journeys';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useIsLargeText } from '../../theme/useFontScale';
import Card from '../Card';
import Row from '../Row';
import Tag from '../Tag';
import Typography from '../Typography';
import JourneyTags from './JourneyTags';
import JourneyTimes from './JourneyTimes';
import LegChain from './LegChain';
import PlatformSign from './PlatformSign';
import { getPlatformKeys } from './platformTexts';
import { useHasDeparted } from './useHasDeparted';
import { useJourneyTexts } from './useJourneyTexts';

// Estimates of one leg in the chain, and of the margins plus a named platform sign.
const LEG_WIDTH = 52;
const WIDTH_BESIDE_LEGS = 160;

/** `dayLabel` names the day of a journey that does not depart on the day that was asked for. */
export default function JourneyCard({
  journey,
  tags = [],
  dayLabel,
  highlighted = false,
  onPress,
  children,
  ...cardProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = useFormatters();
  const { describeCo2, describeJourney, describePrice, describeTransfers } = useJourneyTexts();
  const [firstRide] = getRides(journey);
  const departedLabel = useHasDeparted(journey) && t('journey.departed');
  const isLargeText = useIsLargeText();
  const { width } = useSafeAreaFrame();
  const hasRoomForPlatformName =
    isLargeText || journey.legs.length * LEG_WIDTH + WIDTH_BESIDE_LEGS <= width;
  const label = [departedLabel, dayLabel, describeJourney(journey, tags)]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      testID="journey-card"
      aria-label={label}
      onPress={onPress}
      style={highlighted && styles.highlighted}
      {...cardProps}
    >
      {dayLabel && <Tag tone="info" icon="calendar-outline" label={dayLabel} style={styles.day} />}
      <Row wrap spread>
        <JourneyTimes journey={journey} />
        <Row wrap gap={4}>
          <Typography variant="detail" weight="semibold">
            {formatDuration(journey.durationMin)}
          </Typography>
          <Typography variant="detail" color="muted">
            {`· ${describeTransfers(journey)}`}
          </Typography>
        </Row>
      </Row>
      <Row wrap={isLargeText} spread>
        <LegChain legs={journey.legs} />
        {Boolean(firstRide?.platform) && (
          <Row gap={6} style={styles.atEnd}>
            {hasRoomForPlatformName && (
              <Typography variant="tag" weight="regular" color="muted">
                {t(getPlatformKeys(firstRide.mode).name)}
              </Typography>
            )}
            <PlatformSign
              mode={firstRide.mode}
              platform={firstRide.platform}
              plannedPlatform={firstRide.plannedPlatform}
            />
          </Row>
        )}
      </Row>
      <Row wrap={isLargeText} style={styles.lastRow}>
        <JourneyTags journey={journey} tags={tags}>
          <Typography variant="tag" weight="regular" color="muted">
            {describeCo2(journey)}
          </Typography>
        </JourneyTags>
        <Typography
          testID="journey-price"
          tabular
          variant="header"
          weight="bold"
          style={styles.price}
        >
          {describePrice(journey.priceCents)}
        </Typography>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlighted: { borderColor: colors.primaryIcon, boxShadow: `0 0 0 0.5px ${colors.primaryIcon}` },
  day: { alignSelf: 'flex-start' },
  atEnd: { marginStart: 'auto' },
  lastRow: { alignItems: 'flex-end' },
  price: { flexShrink: 0, marginStart: 'auto' },
}));
