import {
  addCalendarDays,
  createDutchInstant,
  getDutchClockTime,
  getDutchDate,
} from '@perron/rules/dutchTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import DutchTimeNote from '../../../components/DutchTimeNote';
import PillGroup from '../../../components/PillGroup';
import Sheet from '../../../components/Sheet';
import { useDevice } from '../../../device/DeviceContext';
import { useNow } from '../../../hooks/useNow';
import { updateQuery, useQueryStore } from '../../../stores/queryStore';

const MAX_DAYS_AHEAD = 180;

export default function TimeSheet({ onClose }) {
  const { t } = useTranslation();
  const { DatePicker, TimePicker } = useDevice();
  const query = useQueryStore();
  const now = useNow();
  const today = getDutchDate(now);
  const [timeMode, setTimeMode] = useState(query.timeMode);
  const [date, setDate] = useState(getDutchDate(query.time ?? now));
  const [clockTime, setClockTime] = useState(getDutchClockTime(query.time ?? now));
  const timeModeOptions = [
    { value: 'depart', label: t('time.depart') },
    { value: 'arrive', label: t('time.arrive') },
  ];

  function applyTime(changes) {
    updateQuery(changes);
    onClose();
  }

  const buttons = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('time.departNow')}
        onPress={() => applyTime({ time: null, timeMode: 'depart' })}
      />
      <Button
        label={t('common.done')}
        onPress={() =>
          applyTime({ time: createDutchInstant(date, clockTime).toISOString(), timeMode })
        }
      />
    </ButtonRow>
  );
  return (
    <Sheet title={t('time.title')} onClose={onClose} footer={buttons}>
      <PillGroup
        label={t('time.title')}
        options={timeModeOptions}
        value={timeMode}
        onChange={setTimeMode}
      />
      <DatePicker
        label={t('time.date')}
        value={date}
        minimum={today}
        maximum={addCalendarDays(today, MAX_DAYS_AHEAD)}
        onChange={setDate}
      />
      <TimePicker label={t('time.time')} value={clockTime} onChange={setClockTime} />
      <DutchTimeNote />
    </Sheet>
  );
}
