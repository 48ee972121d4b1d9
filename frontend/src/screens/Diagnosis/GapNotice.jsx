import { coverageOf } from '@leafwall/core/diagnosis/coverage.js';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';

/** Says ahead of any answer that the model was not taught this crop, species or organ. */
export default function GapNotice({ subject }) {
  const { t } = useTranslation();
  const { gap } = coverageOf(subject);
  return gap && <NoticeBox message={t(`diagnosis.why.${gap}`)} />;
}
