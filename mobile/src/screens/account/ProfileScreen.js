import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../api/profile';
import ProfileForm from '../../components/account/ProfileForm';
import { useUser } from '../../stores/authStore';

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const updateProfile = useUpdateProfile();

  useEffect(() => {
    if (updateProfile.isSuccess) navigation.goBack();
  }, [updateProfile.isSuccess, navigation]);

  return (
    <ProfileForm
      key={user.id}
      user={user}
      mutation={updateProfile}
      submitLabel={t('common.save')}
    />
  );
}
