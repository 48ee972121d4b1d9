import { trapCountSchema } from '@leafwall/core/records/schemas/trap.js';
import { trapChecks } from '@leafwall/core/traps/trapChecks.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../components/buttons/Touchable';
import Words from '../../components/content/Words';
import FormPanel from '../../components/forms/FormPanel';
import NumberField from '../../components/forms/NumberField';
import WhenField from '../../components/forms/WhenField';
import NoticeBox from '../../components/status/NoticeBox';
import { tones } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { usePlot } from '../../hooks/plots/usePlot';
import { useTraps } from '../../hooks/traps/useTraps';
import { useFormat } from '../../hooks/useFormat';
import { trapTitle } from './trapText';

const schema = trapCountSchema.pick(['day', 'count']);

const USUAL_COUNTS = [
  [0, 1, 2, 3, 4],
  [5, 6, 7, 8, 9],
  [10, 11, 12, 13, 14],
];

/** One tap on a number saves it. */
function UsualCounts() {
  const { t } = useTranslation();
  const { setFieldValue, submitForm, isSubmitting } = useFormikContext();
  const save = (count) => setFieldValue('count', count).then(submitForm);
  return (
    <View style={styles.pad}>
      {USUAL_COUNTS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((count) => (
            <Touchable
              key={count}
              label={t('traps.saveCount', { caught: count })}
              disabled={isSubmitting}
              onPress={() => save(count)}
              style={styles.key}
            >
              <Words variant="title" color={tones.good.text}>
                {count}
              </Words>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

function ReplacedCount({ checks }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, isSubmitting } = useFormikContext();
  const replaced = checks.find(({ day }) => day === values.day);
  if (!replaced || isSubmitting) return null;
  return <NoticeBox message={t('traps.replaces', { caught: format.number(replaced.count) })} />;
}

export default function CountPanel({ trap, onClose }) {
  const { t } = useTranslation();
  const { counts, today, saveCount } = useTraps(usePlot());
  return (
    <FormPanel
      title={trapTitle(trap, t)}
      schema={schema}
      initialValues={{ day: today, count: null }}
      submit={{ icon: 'checkmark', label: t('common.save') }}
      onSubmit={(values) => saveCount(trap, values)}
      onClose={onClose}
    >
      <WhenField name="day" label={t('traps.field.day')} latest={today} />
      <ReplacedCount checks={trapChecks(trap, counts)} />
      <Words variant="label">{t('traps.tapCount')}</Words>
      <UsualCounts />
      <NumberField name="count" label={t('traps.typeCount')} inputMode="numeric" thousands />
    </FormPanel>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.md,
    borderRadius: radius.button,
    backgroundColor: tones.good.tint,
  },
});
