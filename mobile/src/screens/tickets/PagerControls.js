import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { createThemedStyles } from '../../theme/createThemedStyles';

export default function PagerControls({ index, pageCount, onTurnPage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row spread>
      <IconButton
        raised
        icon="chevron-back"
        color="primaryText"
        label={t('tickets.previous')}
        disabled={index === 0}
        onPress={() => onTurnPage(-1)}
      />
      <View style={styles.position}>
        <Typography aria-live="polite" variant="label">
          {t('tickets.position', { number: index + 1, total: pageCount })}
        </Typography>
        <Row gap={4}>
          {Array.from({ length: pageCount }, (_value, dotIndex) => (
            <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.currentDot]} />
          ))}
        </Row>
      </View>
      <IconButton
        raised
        icon="chevron-forward"
        color="primaryText"
        label={t('tickets.next')}
        disabled={index === pageCount - 1}
        onPress={() => onTurnPage(1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { flex: 1, alignItems: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.outline },
  currentDot: { width: 18, backgroundColor: colors.primaryText },
}));
