import { useFailureText } from '../hooks/useFailureText';
import NoticeBox from './NoticeBox';

export default function FailureNotice({ failure, action }) {
  const textOf = useFailureText();
  return failure ? <NoticeBox tone="danger" message={textOf(failure)} action={action} /> : null;
}
