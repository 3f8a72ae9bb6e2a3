import { addCalendarDays, createDutchInstant, getDutchDate } from '@perron/rules/dutchTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import EmptyState from '../../../components/EmptyState';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { updateQuery, useQueryStore } from '../../../stores/queryStore';
import TimeSheet from '../options/TimeSheet';

// Nearly every line runs at this hour, on every day of the week.
const SUGGESTED_CLOCK_TIME = '10:00';

function describeReason({ type, obstacle }, t) {
  if (type === 'no_accessible_route') {
    const message = obstacle
      ? t('results.obstacle', { place: obstacle.label })
      : t('results.noRoute');
    return { icon: 'wheelchair', title: t('results.noAccessibleRouteTitle'), message };
  }
  const message =
    type === 'outside_timetable' ? t('results.outsideTimetable') : t('results.noRoute');
  return { icon: 'trail-sign-outline', title: t('results.noRouteTitle'), message };
}

export default function NoJourneys({ reason }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const time = useQueryStore((state) => state.time);
  const now = useNow();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  if (reason.type === 'same_place') {
    return (
      <EmptyState
        icon="flag-outline"
        title={t('results.samePlaceTitle')}
        message={t('results.samePlace')}
      />
    );
  }

  const nextDate = addCalendarDays(getDutchDate(time ?? now), 1);
  const suggestedTime = createDutchInstant(nextDate, SUGGESTED_CLOCK_TIME).toISOString();
  return (
    <>
      <EmptyState tone="warning" {...describeReason(reason, t)} />
      <ButtonRow>
        {reason.type !== 'outside_timetable' && (
          <Button
            small
            icon="search"
            label={t('time.dayAndTime', {
              day: formatDay(suggestedTime, now),
              time: formatTime(suggestedTime),
            })}
            onPress={() => updateQuery({ time: suggestedTime, timeMode: 'depart' })}
          />
        )}
        <Button
          small
          variant="outline"
          icon="time-outline"
          label={t('results.changeTime')}
          onPress={() => setIsTimeSheetOpen(true)}
        />
      </ButtonRow>
      {isTimeSheetOpen && <TimeSheet onClose={() => setIsTimeSheetOpen(false)} />}
    </>
  );
}
