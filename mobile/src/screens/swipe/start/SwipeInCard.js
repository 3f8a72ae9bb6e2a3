import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import EmptyState from '../../../components/EmptyState';
import Notice from '../../../components/Notice';
import AmountRow from '../../../components/orders/AmountRow';
import QueryContent from '../../../components/QueryContent';
import Row from '../../../components/Row';
import Tag from '../../../components/Tag';
import Typography from '../../../components/Typography';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFormatters } from '../../../i18n/useFormatters';
import PayingMethodRow from '../PayingMethodRow';
import NearestStop from './NearestStop';

export default function SwipeInCard({ areaQuery, position, onOpen }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isOnline = useIsOnline();

  function renderArea({ inside, areaName, operatorName, maximumFareCents, nearest }) {
    if (!inside) return <Notice tone="warning" message={t('errors.swipe_outside_area')} />;
    return (
      <>
        <Row>
          <Tag tone="success" icon="swap-horizontal" label={`${operatorName} · ${areaName}`} />
        </Row>
        <Typography role="heading" aria-level={2} variant="title">
          {t('swipe.intro')}
        </Typography>
        {nearest.isInRange && <Typography color="muted">{t('swipe.introMessage')}</Typography>}
        <Divider />
        <NearestStop
          {...nearest}
          onShowWalk={() =>
            onOpen('WalkDirections', {
              from: { ...position, label: t('planner.currentLocation') },
              to: nearest.stop,
            })
          }
        />
        <Divider />
        <AmountRow label={t('swipe.maximumFare')} value={formatPrice(maximumFareCents)} />
        <PayingMethodRow />
      </>
    );
  }

  return (
    <Card style={styles.card}>
      {isOnline ? (
        <QueryContent query={areaQuery} cardCount={2}>
          {renderArea}
        </QueryContent>
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('common.noConnection')}
          message={t('swipe.offline')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
