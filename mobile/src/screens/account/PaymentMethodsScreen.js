import { useTranslation } from 'react-i18next';
import { useSavedMethods } from '../../api/paymentMethods';
import SignInGate from '../../components/account/SignInGate';
import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import AddMethodButtons from './AddMethodButtons';
import SavedMethodRow from './SavedMethodRow';

export default function PaymentMethodsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useSavedMethods();

  return (
    <SignInGate onBack={navigation.goBack}>
      <Screen
        header={<ScreenHeader title={t('savedMethods.title')} onBack={navigation.goBack} />}
        footer={<AddMethodButtons />}
      >
        <QueryContent query={query} cardCount={1}>
          {(methods) =>
            methods.length > 0 ? (
              <ListGroup>
                {methods.map((method, index) => (
                  <SavedMethodRow key={method.id} method={method} isDefault={index === 0} />
                ))}
              </ListGroup>
            ) : (
              <EmptyState
                icon="card-outline"
                title={t('savedMethods.emptyTitle')}
                message={t('savedMethods.emptyMessage')}
              />
            )
          }
        </QueryContent>
      </Screen>
    </SignInGate>
  );
}
