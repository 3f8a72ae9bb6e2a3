import { getErrorMessage } from '../../api/errors';
import Notice from '../Notice';

export default function ErrorNotice({ error }) {
  return <Notice tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)} />;
}
