import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { useRole } from '../../hooks/account/useRole';
import { useFormat } from '../../hooks/useFormat';

export default function TooThickNotice({ canopy, plot, onEditPlot }) {
  const { t } = useTranslation();
  const { measure } = useFormat();
  const { canEdit } = useRole();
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
