import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/colors';
import { radius } from '../../constants/metrics';
import Words from './Words';

// A string is taken apart by whole characters here, where `word[0]` would split an emoji.
const initialsOf = (name) =>
  name
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

export default function InitialsDisc({ name, size = 40 }) {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Words
        variant="heading"
        color={palette.forest}
        allowFontScaling={false}
        style={{ fontSize: 0.4 * size }}
      >
        {initialsOf(name)}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.lime,
  },
});
