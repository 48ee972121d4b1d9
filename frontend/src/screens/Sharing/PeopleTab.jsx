import { useTranslation } from 'react-i18next';
import BlankState from '../../components/BlankState';
import BusyState from '../../components/BusyState';
import FailureState from '../../components/FailureState';
import ListPage from '../../components/ListPage';
import NoticeBox from '../../components/NoticeBox';
import ScrollPage from '../../components/ScrollPage';
import Words from '../../components/Words';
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
          {isOwner ? <InvitePanel /> : <NoticeBox message={t('sharing.ownerInvites')} />}
        </>
      }
    />
  );
}
