import { trapChecks } from '@leafwall/core/traps/trapChecks.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/buttons/IconButton';
import FactRow from '../../components/content/FactRow';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import FailureNotice from '../../components/status/FailureNotice';
import { space } from '../../constants/metrics';
import { useRole } from '../../hooks/account/useRole';
import { usePlot } from '../../hooks/plots/usePlot';
import { useTraps } from '../../hooks/traps/useTraps';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { trapTitle } from './trapText';

/** Every count of a trap, newest first. */
export default function TrapHistory({ trap, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { canEdit } = useRole();
  const { counts, removeCount } = useTraps(usePlot());
  const labelOf = ({ day }) => t('traps.deleteCount', { day: format.day(day) });

  const removal = useAction(async (check) => {
    const question = { title: labelOf(check), message: t('traps.deleteCountMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.delete') }))
      await removeCount(trap, check);
  });

  return (
    <SlideUpPanel title={trapTitle(trap, t)} onClose={onClose}>
      <FailureNotice failure={removal.failure} />
      {trapChecks(trap, counts)
        .reverse()
        .map((check) => (
          <View key={check.day} style={styles.row}>
            <View style={styles.count}>
              <FactRow name={format.day(check.day)} value={format.number(check.count)} />
            </View>
            {canEdit && (
              <IconButton
                icon="trash-outline"
                size={20}
                label={labelOf(check)}
                onPress={() => removal.run(check)}
              />
            )}
          </View>
        ))}
    </SlideUpPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  count: { flex: 1 },
});
