import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CardActions from '../../components/buttons/CardActions';
import FactRow from '../../components/content/FactRow';
import IconDisc from '../../components/content/IconDisc';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import FailureNotice from '../../components/status/FailureNotice';
import MeterBar from '../../components/status/MeterBar';
import { space } from '../../constants/metrics';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useFormat } from '../../hooks/useFormat';
import { enteredFacts } from './enteredFacts';

const PLOTS_NAMED = 3;

function plotsText(group, t) {
  const all = [...new Map(group.map(({ plotId, plotName }) => [plotId, plotName])).values()];
  const names = all.slice(0, PLOTS_NAMED).filter(Boolean).join(', ');
  const count = all.length - PLOTS_NAMED;
  return count > 0 ? t('sync.andMore', { names, count }) : names;
}

/** What was saved in one step. The last entry stands for it: records follow those they refer to. */
export default function UnsentCard({ group, onDiscard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const entry = group.at(-1);
  const { kind, collection, workspaceId, queuedAt, fields, failure } = entry;
  const title =
    kind === 'profile' ? t('sync.settingsChanged') : t(`records.kind.${collection}.${kind}`);
  const workspace = useWorkspace().workspaces.find(({ id }) => id === workspaceId);

  return (
    <Panel>
      <View style={styles.top}>
        <IconDisc
          icon={failure ? 'close' : 'cloud-upload-outline'}
          tone={failure ? 'danger' : 'info'}
        />
        <View style={styles.words}>
          <Words variant="heading">{title}</Words>
          <Words variant="caption">
            {[plotsText(group, t), workspace?.name, format.dateTime(queuedAt)]
              .filter(Boolean)
              .join(' · ')}
          </Words>
        </View>
      </View>
      {kind === 'upload' && (
        <MeterBar
          share={entry.sent / entry.files.length}
          text={`${entry.sent}/${entry.files.length}`}
          label={title}
        />
      )}
      {failure && (
        <>
          <FailureNotice failure={failure} />
          {enteredFacts(fields, { t, format }).map((fact, index) => (
            <FactRow key={index} {...fact} />
          ))}
          {fields.notes && <Words selectable>{fields.notes}</Words>}
          <CardActions
            subject={title}
            actions={[{ label: t('forms.discard'), destroys: true, onPress: onDiscard }]}
          />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
