import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFailureText } from '../../hooks/useFailureText';
import NoticeBox from './NoticeBox';

export default function FailureNotice({ failure, action }) {
  const textOf = useFailureText();
  const message = failure ? textOf(failure) : null;
  useAnnouncement(message);
  return message ? <NoticeBox tone="danger" message={message} action={action} /> : null;
}
