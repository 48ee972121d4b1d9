import { StyleSheet } from 'react-native';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import Words from '../content/Words';
import Touchable from './Touchable';

export default function TextLink({ label, color = palette.action, onPress, style, ...rest }) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.link, style]} {...rest}>
      <Words variant="label" color={color}>
        {label}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', paddingVertical: space.md },
});
