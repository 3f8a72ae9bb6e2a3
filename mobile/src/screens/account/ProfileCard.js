import { getFareClass } from '@perron/rules/fareClasses';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/account/Avatar';
import SignInIntro from '../../components/account/SignInIntro';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { useNow } from '../../hooks/useNow';

export default function ProfileCard({ user, onOpen }) {
  const { t } = useTranslation();
  const now = useNow();

  if (!user) {
    return (
      <Card>
        <SignInIntro
          icon="person-outline"
          title={t('planner.welcome')}
          message={t('signIn.reason')}
        />
        <Button label={t('signIn.title')} onPress={() => onOpen('SignIn')} />
      </Card>
    );
  }
  return (
    <ListGroup>
      <ListRow
        icon="person-outline"
        leading={
          user.displayName && (
            <Avatar name={user.displayName} fareClass={getFareClass(user.birthDate, now)} />
          )
        }
        title={user.displayName ?? t('account.profile')}
        subtitle={user.email}
        onPress={() => onOpen('Profile')}
      />
    </ListGroup>
  );
}
