import { useCompanions } from '../../api/companions';
import { useFares } from '../../api/fares';
import { usePaymentOptions, useSavedMethods } from '../../api/paymentMethods';
import { useProfile } from '../../api/profile';

/** Combines the queries that Checkout needs into one result, for QueryContent. */
export function useCheckoutData() {
  const queriesByName = {
    user: useProfile(),
    companions: useCompanions(),
    fares: useFares(),
    options: usePaymentOptions(),
    savedMethods: useSavedMethods(),
  };
  const entries = Object.entries(queriesByName);
  const unloadedQueries = Object.values(queriesByName).filter((query) => !query.data);
  const failedQuery = unloadedQueries.find((query) => query.isError);

  return {
    data:
      unloadedQueries.length === 0
        ? Object.fromEntries(entries.map(([name, query]) => [name, query.data]))
        : undefined,
    error: failedQuery?.error,
    isError: Boolean(failedQuery),
    isFetching: unloadedQueries.some((query) => query.isFetching),
    refetch: () => unloadedQueries.forEach((query) => query.refetch()),
  };
}
