import { COUNTED_COLLECTIONS } from '@leafwall/core/records/kinds.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import RecordCounts from '../../components/content/RecordCounts';
import Panel from '../../components/layout/Panel';
import BusyState from '../../components/status/BusyState';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { useWorkspace } from '../../hooks/account/useWorkspace';

const COUNTED = [...COUNTED_COLLECTIONS, 'sprays', 'members'];

/** Counts what deleting `workspaces` erases, and offers to export each of them first. */
export default function DeletionPreview({ preview, workspaces, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { switchTo } = useWorkspace();
  const { value: counts, failure, retry } = preview;

  function openExport(workspaceId) {
    switchTo(workspaceId);
    onLeave();
    navigation.navigate('Export', { everything: true });
  }

  if (failure) {
    return (
      <FailureNotice failure={failure} action={{ label: t('common.retry'), onPress: retry }} />
    );
  }
  if (!counts) return <BusyState message={t('sharing.counting')} />;
  return (
    <>
      {COUNTED.some((kind) => counts[kind] > 0) && (
        <Panel>
          <RecordCounts counts={Object.fromEntries(COUNTED.map((kind) => [kind, counts[kind]]))} />
        </Panel>
      )}
      {counts.sprays > 0 && <NoticeBox tone="caution" message={t('sharing.keepSprays')} />}
      {counts.plots > 0 &&
        workspaces.map(({ id, name }) => (
          <ActionButton
            key={id}
            kind="tinted"
            icon="share-outline"
            label={t('sharing.exportFirst', { name })}
            onPress={() => openExport(id)}
          />
        ))}
    </>
  );
}
