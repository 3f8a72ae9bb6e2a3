import { useIsSignedIn } from '../../stores/authStore';
import SignInFlow from './SignInFlow';

/** Shows sign-in in place of the screen in `children`, at first and again after a 401. */
export default function SignInGate({ reason, onBack, children }) {
  return useIsSignedIn() ? children : <SignInFlow reason={reason} onBack={onBack} />;
}
