import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchJourneys } from '../../../api/journeys';
import { queryClient } from '../../../api/queryClient';
import { useDevice } from '../../../device/DeviceContext';
import { usePollInterval } from '../../../hooks/usePollInterval';
import { getCurrentPosition } from '../../../hooks/usePosition';
import { getNow } from '../../../stores/clockStore';
import { updateQuery, useQueryStore } from '../../../stores/queryStore';
import { saveRecentSearch } from '../../../stores/recentSearchesStore';

const REFRESH_INTERVAL_MS = 60_000;

/** Searches again, from now if the time of the query has passed. */
export function refreshJourneySearch() {
  const { time } = useQueryStore.getState();
  if (time && Date.parse(time) < getNow()) updateQuery({ time: null, timeMode: 'depart' });
  queryClient.resetQueries({ queryKey: ['journeySearch'] });
}

/** Runs the search that the query store describes. `showPage` takes an earlier or later cursor. */
export function useJourneySearch() {
  const { t } = useTranslation();
  const { location } = useDevice();
  // A result holds the best journey for every preference, so `preference` only sorts it.
  const { preference, ...criteria } = useQueryStore();
  const criteriaKey = JSON.stringify(criteria);
  const [page, setPage] = useState(null);
  const cursor = page?.criteriaKey === criteriaKey ? page.cursor : undefined;

  async function resolvePlace({ isCurrentLocation, label, lat, lon, stopId }) {
    if (!isCurrentLocation) return { label, lat, lon, stopId };
    const position = await getCurrentPosition(location);
    return { label: t('planner.currentLocation'), ...position, stopId: null };
  }

  async function runSearch() {
    const result = await searchJourneys({
      ...criteria,
      from: await resolvePlace(criteria.from),
      to: await resolvePlace(criteria.to),
      time: criteria.time ?? new Date(getNow()).toISOString(),
      minChangeMinutes: criteria.minChangeMinutes ?? undefined,
      preference,
      cursor,
    });
    if (result.journeys.length > 0) saveRecentSearch(criteria, result.journeys);
    return result;
  }

  const search = useQuery({
    queryKey: ['journeySearch', criteriaKey, cursor],
    queryFn: runSearch,
    refetchInterval: usePollInterval(REFRESH_INTERVAL_MS),
    gcTime: 0,
  });
  return { search, showPage: (pageCursor) => setPage({ criteriaKey, cursor: pageCursor }) };
}
