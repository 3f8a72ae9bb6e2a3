import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSwipeStopSearch } from '../../api/swipe';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';

export default function StopSearchSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = text.trim();
  const stopsQuery = useSwipeStopSearch(searchText);

  function renderStops(stops) {
    if (stops.length === 0) return <Notice icon="search" message={t('placeSearch.noMatch')} />;
    return (
      <ListGroup>
        {stops.map((stop) => (
          <ListRow
            key={stop.stopId}
            icon={stop.mode}
            title={stop.label}
            onPress={() => onSelect(stop)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <Sheet title={t('swipe.whereOff')} onClose={onClose}>
      <TextField
        autoFocus
        autoCorrect={false}
        icon="search"
        label={t('placeKinds.stop')}
        maxLength={100}
        value={text}
        onChangeText={setText}
      />
      {searchText !== '' && (
        <QueryContent query={stopsQuery} cardCount={1}>
          {renderStops}
        </QueryContent>
      )}
    </Sheet>
  );
}
