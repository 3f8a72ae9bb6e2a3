import { useEffect } from 'react';
import SignInFlow from '../../components/account/SignInFlow';
import { useIsSignedIn } from '../../stores/authStore';

export default function SignInScreen({ navigation }) {
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return <SignInFlow onBack={navigation.goBack} />;
}
