import { getLanguage } from '@perron/locales/languages';
import { useTranslation } from 'react-i18next';
import { useUnreadMessageCount } from '../../api/support';
import SessionExpiredNotice from '../../components/account/SessionExpiredNotice';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useLanguage } from '../../i18n/useLanguage';
import { useUser } from '../../stores/authStore';
import ProfileCard from './ProfileCard';
import SessionActions from './SessionActions';

export default function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { tag } = useLanguage();
  const user = useUser();
  const unreadCount = useUnreadMessageCount();

  return (
    <Screen header={<ScreenHeader title={t('tabs.Account')} />}>
      <SessionExpiredNotice onSignIn={() => navigation.navigate('SignIn')} />
      <ProfileCard user={user} onOpen={navigation.navigate} />
      <ListGroup>
        <ListRow
          icon="people-outline"
          title={t('companions.title')}
          tone="success"
          onPress={() => navigation.navigate('Companions')}
        />
        <ListRow
          icon="card-outline"
          title={t('savedMethods.title')}
          tone="success"
          onPress={() => navigation.navigate('PaymentMethods')}
        />
        <ListRow
          icon="receipt-outline"
          title={t('orders.title')}
          tone="success"
          onPress={() => navigation.navigate('Orders')}
        />
        {user && (
          <ListRow
            icon="swap-horizontal"
            title={t('swipe.history')}
            tone="success"
            onPress={() => navigation.navigate('SwipeHistory')}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="language-outline"
          title={t('language.title')}
          subtitle={getLanguage(tag).nativeName}
          tone="success"
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          icon="help-circle-outline"
          title={t('help.title')}
          subtitle={unreadCount > 0 && t('help.unread', { number: unreadCount })}
          tone="success"
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          tone="success"
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      {user && <SessionActions />}
    </Screen>
  );
}
