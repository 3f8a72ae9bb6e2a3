import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOrderHistory } from '../../api/orders';
import SignInGate from '../../components/account/SignInGate';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import { openTab } from '../../navigation/openTab';
import { GUTTER } from '../../theme/metrics';
import OrderCard from './OrderCard';

export default function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useOrderHistory();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <Skeleton cardCount={1} />;
    return query.isFetchNextPageError ? (
      <ErrorState error={query.error} onRetry={query.fetchNextPage} />
    ) : null;
  }

  return (
    <SignInGate onBack={navigation.goBack}>
      <Screen
        scroll={false}
        header={<ScreenHeader title={t('orders.title')} onBack={navigation.goBack} />}
      >
        <FlatList
          data={query.data}
          renderItem={({ item }) => (
            <OrderCard
              order={item}
              onPress={() => navigation.navigate('OrderDetail', { orderId: item.id })}
            />
          )}
          onEndReached={loadNextPage}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
          ListFooterComponent={renderFooter()}
          ListEmptyComponent={
            <QueryContent query={query}>
              {() => (
                <EmptyState
                  icon="receipt-outline"
                  title={t('orders.emptyTitle')}
                  message={t('tickets.emptyMessage')}
                  action={{
                    label: t('tickets.planJourney'),
                    icon: 'search',
                    onPress: () => openTab(navigation, 'Plan'),
                  }}
                />
              )}
            </QueryContent>
          }
        />
      </Screen>
    </SignInGate>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 12 },
});
