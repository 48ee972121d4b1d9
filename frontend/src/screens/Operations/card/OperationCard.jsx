import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CardActions from '../../../components/buttons/CardActions';
import Words from '../../../components/content/Words';
import Disclosure from '../../../components/layout/Disclosure';
import Panel from '../../../components/layout/Panel';
import FailureNotice from '../../../components/status/FailureNotice';
import StatusPill from '../../../components/status/StatusPill';
import UndoSlot from '../../../components/status/UndoSlot';
import { useRole } from '../../../hooks/account/useRole';
import { usePlot } from '../../../hooks/plots/usePlot';
import { useWorkByPlot } from '../../../hooks/spraying/useWorkByPlot';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { mixText } from '../mixText';
import { plotNames } from '../plotNames';
import WorkNotices from '../WorkNotices';
import CardHeading from './CardHeading';
import Corrections from './Corrections';
import JobPlots from './JobPlots';
import SprayFacts from './SprayFacts';

/** One job: the same work on one or more plots. */
export default function OperationCard({ operations, onOpen, onSetStatus }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const openPlot = usePlot();
  const { plotOf } = useWorkByPlot();
  const { canEdit } = useRole();
  const setStatus = useAction(onSetStatus);
  const [first, ...others] = operations;
  const { timeZone } = plotOf(first);
  const isSpray = first.type === 'spray';
  const isPlanned = first.status === 'planned';
  const isDone = first.status === 'done';
  const typeName = t(`terms.operationType.${first.type}`);
  const notes = [...new Set(operations.flatMap((operation) => operation.notes ?? []))].join('\n');

  const repeat = () => navigation.navigate('Dose', { repeatOf: first.id, plotId: openPlot?.id });
  const tankSheet = isPlanned &&
    isSpray && {
      label: t('navigation.title.TankSheet'),
      onPress: () =>
        navigation.navigate('TankSheet', { operationId: first.id, plotId: openPlot?.id }),
    };
  const changes = [
    isDone && { label: t('operations.correct'), onPress: () => onOpen('correct') },
    !isDone && { label: t('common.edit'), onPress: () => onOpen('edit') },
    isDone && isSpray && { label: t('operations.repeat'), onPress: repeat },
    isPlanned && {
      label: t('operations.cancel'),
      destroys: true,
      onPress: () => setStatus.run('cancelled'),
    },
  ];
  const actions = [tankSheet, ...(canEdit ? changes : [])].filter(Boolean);

  return (
    <>
      <UndoSlot
        atFoot
        removed={operations.every(({ justCancelled }) => justCancelled)}
        message={t('operations.cancelled', {
          type: typeName,
          day: format.day(first.plannedFor, 'short'),
        })}
        onUndo={() => setStatus.run('planned')}
      >
        <Panel>
          <CardHeading
            operation={first}
            timeZone={timeZone}
            onFinish={canEdit && isPlanned && (() => onOpen('finish'))}
          />
          {!openPlot && <Words>{plotNames(operations.map(plotOf), t)}</Words>}
          {first.products.length > 0 && (
            <Words variant="label">{mixText(operations, format)}</Words>
          )}
          {notes !== '' && <Words>{notes}</Words>}
          {operations.some(({ unsent }) => unsent) && (
            <StatusPill tone="caution" icon="cloud-upload-outline" label={t('operations.unsent')} />
          )}
          <WorkNotices operations={operations} />
          {others.length > 0 && <JobPlots operations={operations} />}
          {others.length === 0 && isSpray && (
            <Disclosure label={t('operations.sprayDetails')}>
              <SprayFacts spray={first} plot={plotOf(first)} />
            </Disclosure>
          )}
          <Corrections operations={operations} timeZone={timeZone} />
          {actions.length > 0 && <CardActions subject={typeName} actions={actions} />}
        </Panel>
      </UndoSlot>
      <FailureNotice failure={setStatus.failure} />
    </>
  );
}
