import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import Words from '../../../components/content/Words';
import Panel from '../../../components/layout/Panel';
import FailureNotice from '../../../components/status/FailureNotice';
import NoticeBox from '../../../components/status/NoticeBox';
import { useAction } from '../../../hooks/useAction';
import { useConfirm } from '../../../hooks/useConfirm';

export default function LastImport({ lastImport, onShowPlots }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { fileName, inUse, unused, canUndo } = lastImport;
  const [removedCount, setRemovedCount] = useState(0);

  const undo = useAction(async () => {
    const agreed = await confirm({
      title: t('imports.undo.title'),
      message: t('imports.undo.message', { count: unused.length }),
      confirmLabel: t('imports.undo.confirm'),
    });
    if (!agreed) return;
    await lastImport.undo();
    setRemovedCount(unused.length);
  });

  if (removedCount > 0) {
    return <NoticeBox tone="good" message={t('imports.undo.done', { count: removedCount })} />;
  }
  const count = inUse.length + unused.length;
  if (count === 0) return null;
  return (
    <Panel icon="checkmark-circle-outline" title={t('imports.last', { count })}>
      <Words variant="caption">{fileName}</Words>
      <ActionButton
        kind="tinted"
        icon="map-outline"
        label={t('imports.showPlots')}
        onPress={onShowPlots}
      />
      <FailureNotice failure={undo.failure} />
      {unused.length > 0 && (
        <>
          <ActionButton
            kind="destroy"
            icon="arrow-undo-outline"
            label={t('imports.undo.open')}
            disabled={!canUndo}
            busy={undo.busy}
            onPress={undo.run}
          />
          {!canUndo && <Words variant="caption">{t('imports.undo.notYet')}</Words>}
          {inUse.length > 0 && (
            <Words variant="caption">{t('imports.undo.inUse', { count: inUse.length })}</Words>
          )}
        </>
      )}
    </Panel>
  );
}
