import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../../constants/colors';
import { floating, radius } from '../../constants/metrics';
import IconButton from './IconButton';

const MARGIN = 20;

export default function AddButton({ label, onPress }) {
  const insets = useSafeAreaInsets();
  return (
    <IconButton
      icon="add"
      size={30}
      color={palette.surface}
      label={label}
      onPress={() => onPress()}
      style={[styles.button, { right: insets.right + MARGIN, bottom: insets.bottom + MARGIN }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    ...floating,
    position: 'absolute',
    width: 60,
    height: 60,
    borderRadius: radius.pill,
    backgroundColor: palette.action,
  },
});
