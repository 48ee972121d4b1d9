import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AddButton from '../../components/buttons/AddButton';
import ListPage from '../../components/layout/ListPage';
import BlankState from '../../components/status/BlankState';
import BusyState from '../../components/status/BusyState';
import FailureState from '../../components/status/FailureState';
import { useRole } from '../../hooks/account/useRole';
import { useRecords } from '../../hooks/data/useRecords';
import { sortedByName } from '../../utils/ordering';
import JugTestPanel from './JugTestPanel';
import SprayerCard from './SprayerCard';

export default function SprayersScreen({ navigation }) {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const { records, loading, failure, retry } = useRecords('sprayers');
  const [tested, setTested] = useState(null);
  const edit = (sprayerId) => navigation.navigate('SprayerEditor', { sprayerId });
  const add = { label: t('sprayers.add'), onPress: () => edit() };

  if (loading) return <BusyState message={t('sprayers.loading')} />;
  if (failure && records.length === 0) return <FailureState failure={failure} onRetry={retry} />;
  if (records.length === 0) {
    return (
      <BlankState
        icon="speedometer-outline"
        title={t('sprayers.emptyTitle')}
        message={canEdit ? t('sprayers.empty') : t('sprayers.emptyForViewer')}
        action={canEdit && { ...add, icon: 'add' }}
      />
    );
  }

  return (
    <>
      <ListPage
        underAddButton={canEdit}
        data={sortedByName(records)}
        renderItem={({ item }) => (
          <SprayerCard
            sprayer={item}
            onEdit={canEdit && (() => edit(item.id))}
            onJugTest={() => setTested(item)}
          />
        )}
      />
      {canEdit && <AddButton {...add} />}
      {tested && <JugTestPanel sprayer={tested} onClose={() => setTested(null)} />}
    </>
  );
}
