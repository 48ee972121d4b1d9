import { StyleSheet } from 'react-native';
import { palette } from '../../constants/colors';
import Icon from '../content/Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, size = 24, color = palette.inkSoft, style, ...rest }) {
  return (
    <Touchable style={[styles.button, style]} {...rest}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
