import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFailureText } from '../../hooks/useFailureText';
import { useLoggedFailure } from '../../hooks/useLoggedFailure';
import NoticeBox from './NoticeBox';

export default function FailureNotice({ failure, action }) {
  const textOf = useFailureText();
  useLoggedFailure(failure);
  const message = failure ? textOf(failure) : null;
  useAnnouncement(message);
  return message ? <NoticeBox tone="danger" message={message} action={action} /> : null;
}
