import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { useQueryStore } from '../../../stores/queryStore';
import { TOUCH_TARGET } from '../../../theme/metrics';
import TimeSheet from '../options/TimeSheet';

/** Shows the time of the search under the title of Results, and opens the sheet that changes it. */
export default function TimeButton() {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const { time, timeMode } = useQueryStore();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dayAndTime = { day: formatDay(time ?? now, now), time: formatTime(time ?? now) };

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <Typography variant="detail" weight="medium" color="primaryText" align="center">
          {timeMode === 'depart' ? t('time.departAt', dayAndTime) : t('time.arriveBy', dayAndTime)}
        </Typography>
        <Icon name="chevron-down" size={14} color="primaryText" />
      </Touchable>
      {isSheetOpen && <TimeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends upwards, over the title.
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    marginTop: -22,
    paddingTop: 18,
    marginBottom: -2,
  },
});
