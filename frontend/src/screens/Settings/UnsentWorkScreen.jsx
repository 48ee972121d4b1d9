import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import ListPage from '../../components/layout/ListPage';
import ScrollPage from '../../components/layout/ScrollPage';
import BlankState from '../../components/status/BlankState';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { useSyncState } from '../../hooks/data/useSyncState';
import { useUnsentWork } from '../../hooks/data/useUnsentWork';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import UnsentCard from './UnsentCard';

export default function UnsentWorkScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { online } = useSyncState();
  const { refused, waiting, heldBy, retryAll, discard } = useUnsentWork();
  const retry = useAction(retryAll);

  const askAndDiscard = useAction(async (groups) => {
    const confirmed = await confirm({
      title: t('sync.discardTitle', { count: groups.length }),
      message: t('sync.discardMessage'),
      confirmLabel: t('forms.discard'),
    });
    if (confirmed) await discard(groups.flat());
  });

  if (refused.length + waiting.length === 0) {
    return (
      <ScrollPage>
        <BlankState
          icon="cloud-done-outline"
          title={t('sync.allSentTitle')}
          message={t('sync.allSent')}
        />
      </ScrollPage>
    );
  }
  return (
    <ListPage
      data={[...refused, ...waiting]}
      keyExtractor={([{ kind, opId }]) => `${kind}/${opId}`}
      renderItem={({ item }) => (
        <UnsentCard group={item} onDiscard={() => askAndDiscard.run([item])} />
      )}
      ListHeaderComponent={
        <>
          {!online && waiting.length > 0 && (
            <NoticeBox tone="caution" icon="cloud-offline-outline" message={t('sync.safeHere')} />
          )}
          <FailureNotice failure={retry.failure ?? askAndDiscard.failure ?? heldBy} />
          {(refused.length > 0 || heldBy) && (
            <ActionButton icon="refresh-outline" label={t('sync.sendAgain')} onPress={retry.run} />
          )}
          {refused.length > 1 && (
            <ActionButton
              kind="destroy"
              label={t('sync.discardRefused')}
              onPress={() => askAndDiscard.run(refused)}
            />
          )}
        </>
      }
    />
  );
}
