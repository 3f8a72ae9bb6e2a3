import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import ListGroup from '../../components/ListGroup';
import Notice from '../../components/Notice';
import DepartureRow from './DepartureRow';

const INITIAL_ROW_COUNT = 5;

export default function DepartureBoard({ departures }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (departures.length === 0)
    return <Notice icon="moon-outline" message={t('stops.noDepartures')} />;
  const visibleDepartures = isExpanded ? departures : departures.slice(0, INITIAL_ROW_COUNT);

  return (
    <ListGroup>
      {visibleDepartures.map((departure) => (
        <DepartureRow key={departure.id} hasCountdown departure={departure} style={styles.row} />
      ))}
      {visibleDepartures.length < departures.length && (
        <Button
          small
          variant="plain"
          icon="chevron-down"
          label={t('results.later')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 8 },
});
