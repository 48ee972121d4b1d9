import { canEdit } from '@leafwall/core/records/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../components/buttons/Touchable';
import IconDisc from '../../components/content/IconDisc';
import LinkRow from '../../components/content/LinkRow';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import FailureNotice from '../../components/status/FailureNotice';
import { space } from '../../constants/metrics';
import { useAction } from '../../hooks/useAction';
import GaugeForm from '../Weather/gauge/GaugeForm';

/** Each acts on one workspace. With several to choose from, their list unfolds first. */
export default function QuickActions({ farms, onShare }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(null);
  const [gaugedFarm, setGaugedFarm] = useState(null);
  const share = useAction(onShare);

  const editable = farms.filter(({ workspace }) => canEdit(workspace.role));
  const actions = [
    { icon: 'share-outline', label: t('today.share.action'), choices: farms, run: share.run },
    {
      icon: 'rainy-outline',
      label: t('today.gauge.action'),
      choices: editable,
      run: setGaugedFarm,
    },
  ].filter(({ choices }) => choices.length > 0);
  const choosing = actions.find(({ label }) => label === unfolded);

  function start({ label, choices, run }) {
    if (choices.length === 1) run(choices[0]);
    else setUnfolded(label === unfolded ? null : label);
  }

  function choose(farm) {
    setUnfolded(null);
    choosing.run(farm);
  }

  return (
    <Panel style={styles.card}>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Touchable
            key={action.icon}
            label={action.label}
            onPress={() => start(action)}
            style={styles.action}
          >
            <IconDisc icon={action.icon} />
            <Words variant="label" style={styles.label}>
              {action.label}
            </Words>
          </Touchable>
        ))}
      </View>
      {choosing?.choices.map((farm) => (
        <LinkRow
          key={farm.workspace.id}
          title={farm.workspace.name}
          subtitle={choosing.label}
          onPress={() => choose(farm)}
        />
      ))}
      <FailureNotice failure={share.failure} />
      {gaugedFarm && <GaugeForm plots={gaugedFarm.plots} onClose={() => setGaugedFarm(null)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingHorizontal: space.md },
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
