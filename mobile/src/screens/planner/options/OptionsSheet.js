import { TRANSIT_MODES } from '@perron/rules/journeys';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Pill from '../../../components/Pill';
import PillGroup from '../../../components/PillGroup';
import Row from '../../../components/Row';
import SectionHeader from '../../../components/SectionHeader';
import Sheet from '../../../components/Sheet';
import { useFormatters } from '../../../i18n/useFormatters';
import { updateQuery, useQueryStore } from '../../../stores/queryStore';
import WheelchairSwitch from './WheelchairSwitch';

const CHANGE_MINUTE_CHOICES = [5, 10, 15];

export default function OptionsSheet({ onClose }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { modes, minChangeMinutes } = useQueryStore();
  const changeTimeOptions = [
    { value: null, label: t('options.standard') },
    ...CHANGE_MINUTE_CHOICES.map((value) => ({ value, label: formatDuration(value) })),
  ];

  function toggleMode(mode) {
    const newModes = modes.includes(mode)
      ? modes.filter((other) => other !== mode)
      : [...modes, mode];
    if (newModes.length > 0) updateQuery({ modes: newModes });
  }

  return (
    <Sheet
      title={t('options.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <SectionHeader title={t('options.modes')} />
      <Row wrap gap={6} role="group" aria-label={t('options.modes')}>
        {TRANSIT_MODES.map((mode) => (
          <Pill
            key={mode}
            role="checkbox"
            icon={mode}
            label={t(`modes.${mode}`)}
            selected={modes.includes(mode)}
            onPress={() => toggleMode(mode)}
            style={styles.mode}
          />
        ))}
      </Row>
      <SectionHeader title={t('options.changeTime')} />
      <PillGroup
        label={t('options.changeTime')}
        options={changeTimeOptions}
        value={minChangeMinutes}
        onChange={(minutes) => updateQuery({ minChangeMinutes: minutes })}
      />
      <WheelchairSwitch />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  mode: { minWidth: '30%' },
});
