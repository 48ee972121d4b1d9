import { StyleSheet, View } from 'react-native';
import { palette } from '../constants/colors';
import { space } from '../constants/metrics';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Touchable from './Touchable';
import Words from './Words';

/** `trailing` replaces the chevron, and `leading` the icon disc. */
export default function LinkRow({ icon, tone, leading, title, subtitle, trailing, ...rest }) {
  return (
    <Touchable label={subtitle ? `${title}, ${subtitle}` : title} style={styles.row} {...rest}>
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Words variant="heading">{title}</Words>
        {subtitle ? <Words variant="caption">{subtitle}</Words> : null}
      </View>
      {trailing ?? <Icon name="chevron-forward" color={palette.outline} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
