import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePollInterval } from '../hooks/usePollInterval';

/** A query that polls only while its screen is focused, and refetches when the focus returns. */
export function usePolledQuery({ refetchInterval, ...options }) {
  const query = useQuery({ ...options, refetchInterval: usePollInterval(refetchInterval) });
  const { isEnabled, refetch } = query;

  useFocusEffect(
    useCallback(() => {
      if (isEnabled) refetch({ cancelRefetch: false });
    }, [isEnabled, refetch]),
  );

  return query;
}
