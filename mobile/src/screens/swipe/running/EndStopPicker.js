import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
import { useFormatters } from '../../../i18n/useFormatters';
import StopSearchSheet from '../StopSearchSheet';

/** `choices` are the nearest stops. Without a position there are none, and any stop can be named. */
export default function EndStopPicker({ choices, onSelect }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const [isSearching, setIsSearching] = useState(false);
  return (
    <>
      <SectionHeader title={t('swipe.whereOff')} />
      <ListGroup>
        {choices.map(({ stop, distanceMeters }) => (
          <ListRow
            key={stop.stopId}
            icon={stop.mode}
            title={stop.label}
            subtitle={formatDistance(distanceMeters)}
            onPress={() => onSelect(stop)}
          />
        ))}
        {choices.length === 0 && (
          <ListRow
            icon="search"
            title={t('swipe.chooseStop')}
            onPress={() => setIsSearching(true)}
          />
        )}
      </ListGroup>
      {isSearching && <StopSearchSheet onSelect={onSelect} onClose={() => setIsSearching(false)} />}
    </>
  );
}
