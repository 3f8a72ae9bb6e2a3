import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Decoration from '../../../components/Decoration';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { useQueryStore } from '../../../stores/queryStore';
import { TOUCH_TARGET } from '../../../theme/metrics';
import TimeSheet from '../options/TimeSheet';

export default function TimeField() {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const { time, timeMode } = useQueryStore();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const timeModeLabel = timeMode === 'depart' ? t('time.depart') : t('time.arrive');
  return (
    <>
      <Touchable testID="time-field" onPress={() => setIsSheetOpen(true)} style={styles.field}>
        <Decoration>
          <Icon name="time-outline" color="muted" />
        </Decoration>
        <Row wrap spread style={styles.texts}>
          <Typography weight="medium">{time ? timeModeLabel : t('time.departNow')}</Typography>
          <Typography
            variant="detail"
            weight={time ? 'semibold' : 'regular'}
            color={time ? 'primaryText' : 'muted'}
          >
            {t('time.dayAndTime', {
              day: formatDay(time ?? now, now),
              time: formatTime(time ?? now),
            })}
          </Typography>
        </Row>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
      {isSheetOpen && <TimeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 14,
    paddingEnd: 2,
  },
  texts: { flex: 1, rowGap: 0 },
});
