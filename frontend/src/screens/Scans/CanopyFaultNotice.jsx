import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { useRole } from '../../hooks/account/useRole';
import { useFormat } from '../../hooks/useFormat';
import FormQuestion from './FormQuestion';

/** Why a canopy gives no dose, and how to settle it. */
export default function CanopyFaultNotice({ canopy, plot, onEditPlot }) {
  const { t } = useTranslation();
  const { measure } = useFormat();
  const { canEdit } = useRole();
  if (canopy.fault === 'formNotChosen') return <FormQuestion plot={plot} />;
  return (
    <NoticeBox
      tone="danger"
      message={t('canopy.tooThick', {
        thickness: measure('length', canopy.thicknessM),
        spacing: measure('length', plot.rowSpacingM),
      })}
      action={canEdit && onEditPlot && { label: t('canopy.checkSpacing'), onPress: onEditPlot }}
    />
  );
}
