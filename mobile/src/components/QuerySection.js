import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../api/errors';
import Notice from './Notice';
import Skeleton from './Skeleton';

/** Like QueryContent, for one section of a screen: an error is a banner above any older data. */
export default function QuerySection({ query, children }) {
  const { t } = useTranslation();
  const hasData = query.data !== undefined;
  const retryAction = { label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() };
  return (
    <>
      {query.isError && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={getErrorMessage(query.error)}
          action={retryAction}
        />
      )}
      {!hasData && !query.isError && <Skeleton cardCount={1} />}
      {hasData && children}
    </>
  );
}
