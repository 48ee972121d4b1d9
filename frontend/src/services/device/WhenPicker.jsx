import DateTimePicker from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' };
const PLAIN_DIGITS = { locale: 'en' };

/**
 * The phone's own picker, for a day (`YYYY-MM-DD`) or a time (`HH:mm`). Both go in and come out on
 * the phone's clock, so no time zone can shift them. Android shows a dialog and iOS draws in place.
 */
export default function WhenPicker({ mode, value, latest, onPick, onClose }) {
  const { i18n } = useTranslation();
  const { width } = useWindowDimensions();
  const toDate = (text) => DateTime.fromFormat(text, PATTERNS[mode], PLAIN_DIGITS).toJSDate();

  // Android resets its open dialog whenever a handler changes.
  const pick = useCallback(
    (_event, date) => {
      if (Platform.OS === 'android') onClose();
      onPick(DateTime.fromJSDate(date).toFormat(PATTERNS[mode], PLAIN_DIGITS));
    },
    [mode, onPick, onClose],
  );

  return (
    <DateTimePicker
      mode={mode}
      value={toDate(value)}
      maximumDate={latest ? toDate(latest) : undefined}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      // A language would override the phone's own choice of 12 or 24 hours.
      locale={mode === 'date' ? i18n.language : undefined}
      themeVariant="light"
      accentColor={palette.action}
      onValueChange={pick}
      onDismiss={onClose}
      // On iOS it keeps a width of its own, which is more than a small phone's card has inside.
      style={{ alignSelf: 'center', maxWidth: width - 2 * space.lg }}
    />
  );
}
