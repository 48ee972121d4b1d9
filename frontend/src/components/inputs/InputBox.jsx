import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { palette, tones } from '../../constants/colors';
import { radius, space, TOUCH, typeScale } from '../../constants/metrics';
import Icon from '../content/Icon';
import Words from '../content/Words';

/** An outlined text input. `children` sit inside it on the right, after the unit. */
export default function InputBox({ label, icon, unit, invalid, onBlur, children, ...inputProps }) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[boxStyles.box, focused && styles.focused, invalid && boxStyles.invalid]}>
      {icon && <Icon name={icon} color={palette.outline} />}
      <TextInput
        aria-label={label}
        accessibilityHint={unit}
        placeholderTextColor={palette.outline}
        maxFontSizeMultiplier={2}
        // iOS's number pads have no return key, and get this button in its place.
        inputAccessoryViewButtonLabel={t('common.done')}
        // Notes grow instead, since iOS lifts only a field that does not scroll above the keyboard.
        scrollEnabled={!inputProps.multiline}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {unit ? <Words variant="caption">{unit}</Words> : null}
      {children}
    </View>
  );
}

export const boxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  invalid: { borderColor: tones.danger.mark },
});

const styles = StyleSheet.create({
  focused: { borderColor: palette.action, boxShadow: `0 0 0 1px ${palette.action}` },
  input: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * TOUCH, paddingVertical: space.md, textAlignVertical: 'top' },
});
