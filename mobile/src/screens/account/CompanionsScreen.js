import { getFareClass } from '@perron/rules/fareClasses';
import { useTranslation } from 'react-i18next';
import { useCompanions } from '../../api/companions';
import Avatar from '../../components/account/Avatar';
import SignInGate from '../../components/account/SignInGate';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/useFormatters';

export default function CompanionsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const now = useNow();
  const query = useCompanions();
  const isOnline = useIsOnline();

  function renderCompanion({ id, name, birthDate }) {
    const fareClass = getFareClass(birthDate, now);
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} fareClass={fareClass} />}
        title={name}
        subtitle={`${t(`fareClasses.${fareClass}`)} · ${formatCalendarDate(birthDate)}`}
        onPress={() => navigation.navigate('CompanionForm', { companionId: id })}
      />
    );
  }

  const screen = (
    <Screen
      header={<ScreenHeader title={t('companions.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          icon="add"
          label={t('companions.add')}
          onPress={() => navigation.navigate('CompanionForm', {})}
        />
      }
    >
      <QueryContent query={query}>
        {(companions) =>
          companions.length > 0 ? (
            <ListGroup>{companions.map(renderCompanion)}</ListGroup>
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('companions.emptyTitle')}
              message={t('companions.emptyMessage')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );

  // Offline, an expired session cannot be renewed, and the saved list must stay readable.
  if (!isOnline && query.data) return screen;
  return (
    <SignInGate reason={t('companions.emptyMessage')} onBack={navigation.goBack}>
      {screen}
    </SignInGate>
  );
}
