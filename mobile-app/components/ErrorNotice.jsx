import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Notice } from './Notice.jsx';

/** Shows `error.message`, or nothing if there is no `error`. */
export function ErrorNotice({ error }) {
  return error ? <Notice icon={CircleAlert} tone="danger" text={error.message} /> : null;
}
