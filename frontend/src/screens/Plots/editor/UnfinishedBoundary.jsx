import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import SideBySide from '../../../components/layout/SideBySide';
import NoticeBox from '../../../components/status/NoticeBox';
import { useConfirmDiscard } from '../../../hooks/useConfirm';

export default function UnfinishedBoundary({ onContinue, onDiscard }) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();

  async function discard() {
    if (await confirmDiscard()) await onDiscard();
  }

  return (
    <>
      <NoticeBox message={t('plots.boundary.unfinished')} />
      <SideBySide>
        <ActionButton
          kind="tinted"
          icon="play-outline"
          label={t('plots.boundary.continue')}
          onPress={onContinue}
        />
        <ActionButton kind="destroy" label={t('forms.discard')} onPress={discard} />
      </SideBySide>
    </>
  );
}
