import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useLargeText } from '../../hooks/useLargeText';
import Touchable from '../buttons/Touchable';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Words from './Words';

/** `trailing` replaces the chevron, and `leading` the icon disc. */
export default function LinkRow({ icon, tone, leading, title, subtitle, trailing, ...rest }) {
  const largeText = useLargeText();
  const picture = icon ? <IconDisc icon={icon} tone={tone} /> : leading;
  return (
    <Touchable label={subtitle ? `${title}, ${subtitle}` : title} style={styles.row} {...rest}>
      {!largeText && picture}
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
