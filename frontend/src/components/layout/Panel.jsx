import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { useLargeText } from '../../hooks/useLargeText';
import TextLink from '../buttons/TextLink';
import Icon from '../content/Icon';
import Words from '../content/Words';

/** The card. Its top row takes one `link` ({ label, onPress }) or one `badge` element. */
export default function Panel({ icon, title, link, badge, style, children }) {
  const largeText = useLargeText();
  const aside = link ? <TextLink {...link} style={styles.link} /> : badge;
  return (
    <View style={[styles.card, style]}>
      {title && (
        <View style={styles.top}>
          {icon && !largeText && <Icon name={icon} />}
          <Words variant="heading" role="heading" style={styles.title}>
            {title}
          </Words>
          {!largeText && aside}
        </View>
      )}
      {largeText && aside}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.surface,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  // The link keeps its touch height without making the row taller than its neighbours'.
  link: { marginVertical: -space.md, alignItems: 'flex-end' },
});
