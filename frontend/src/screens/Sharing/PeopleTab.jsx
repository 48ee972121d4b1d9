import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import ListPage from '../../components/layout/ListPage';
import ScrollPage from '../../components/layout/ScrollPage';
import BlankState from '../../components/status/BlankState';
import BusyState from '../../components/status/BusyState';
import FailureState from '../../components/status/FailureState';
import NoticeBox from '../../components/status/NoticeBox';
import { useSyncState } from '../../hooks/data/useSyncState';
import InvitePanel from './InvitePanel';
import TeammateCard from './TeammateCard';

export default function PeopleTab({ workspace, members, failure, retry }) {
  const { t } = useTranslation();
  const { online } = useSyncState();
  const isOwner = workspace.role === 'owner';

  if (failure) return <FailureState failure={failure} onRetry={retry} />;
  if (!members && online) return <BusyState message={t('sharing.loading')} />;
  if (!members) {
    return (
      <ScrollPage>
        <BlankState
          icon="cloud-offline-outline"
          tone="caution"
          title={t('sharing.offlineTitle')}
          message={t('sharing.offline')}
        />
      </ScrollPage>
    );
  }
  return (
    <ListPage
      data={members}
      renderItem={({ item }) => (
        <TeammateCard member={item} manageable={isOwner && item.role !== 'owner'} />
      )}
      ListHeaderComponent={
        <>
          <Words variant="title" role="heading">
            {workspace.name}
          </Words>
          {isOwner ? (
            <InvitePanel members={members} />
          ) : (
            <NoticeBox message={t('sharing.ownerInvites')} />
          )}
        </>
      }
    />
  );
}
