import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Renders `children(data)` for a react-query result, or its loading or error state. */
export default function QueryContent({ query, cardCount, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton cardCount={cardCount} />;
}
