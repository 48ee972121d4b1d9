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

export default function UnsentCard({ entry, onDiscard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, collection, workspaceId, plotName, queuedAt, fields, failure } = entry;
  const title =
    kind === 'profile' ? t('sync.settingsChanged') : t(`sync.work.${collection}.${kind}`);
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
            {[plotName, workspace?.name, format.dateTime(queuedAt)].filter(Boolean).join(' · ')}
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
