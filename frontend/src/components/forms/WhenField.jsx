import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import { useServices } from '../../hooks/useServices';
import IconButton from '../buttons/IconButton';
import Touchable from '../buttons/Touchable';
import ActionButton from '../buttons/ActionButton';
import Icon from '../content/Icon';
import Words from '../content/Words';
import FieldFrame from '../inputs/FieldFrame';
import { boxStyles } from '../inputs/InputBox';

/**
 * A day (`mode="date"`) or a time of day. While blank, its picker opens at `opensAt`. Opening it
 * sets nothing, and a picker reports only changes, so a button takes the value that it opens at.
 */
export default function WhenField({ name, mode = 'date', opensAt, latest, clearable, ...frame }) {
  const { t } = useTranslation();
  const { WhenPicker } = useServices();
  const format = useFormat();
  const { value, setValue, error } = useFormField(name);
  const [open, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);
  const textOf = (when) => (mode === 'date' ? format.day(when) : format.timeOfDay(when));
  const shown = value ? textOf(value) : t('forms.notSet');
  const offered = value > latest ? latest : (value ?? opensAt);

  function toggle() {
    Keyboard.dismiss();
    setOpen(!open);
  }

  function settle(when) {
    close();
    setValue(when);
  }

  return (
    <FieldFrame error={error} {...frame}>
      <View style={[boxStyles.box, error && boxStyles.invalid, styles.box]}>
        <Touchable label={`${frame.label}: ${shown}`} onPress={toggle} style={styles.opener}>
          <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
          <Words variant="input" color={value ? undefined : palette.outline} style={styles.text}>
            {shown}
          </Words>
        </Touchable>
        {clearable && value && (
          <IconButton
            icon="close"
            size={20}
            label={t('forms.clear', { field: frame.label })}
            onPress={() => settle(null)}
          />
        )}
      </View>
      {open && (
        <WhenPicker
          label={frame.label}
          mode={mode}
          value={offered}
          latest={latest}
          onPick={setValue}
          onClose={close}
        />
      )}
      {open && offered !== value && (
        <ActionButton
          kind="tinted"
          icon="checkmark"
          label={t('forms.useValue', { value: textOf(offered) })}
          onPress={() => settle(offered)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 0, gap: 0 },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexShrink: 1 },
});
