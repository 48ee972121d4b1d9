import { StyleSheet, View } from 'react-native';
import { tones } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import TextLink from '../buttons/TextLink';
import Icon from '../content/Icon';
import Words from '../content/Words';

/** A full-width message with at most one `action` ({ label, onPress }). */
export default function NoticeBox({ tone = 'info', icon, title, message, action }) {
  const { text, tint } = tones[tone];
  return (
    <View aria-live="polite" style={[styles.box, { backgroundColor: tint }]}>
      <Icon name={icon ?? tones[tone].icon} color={text} />
      <View style={styles.body}>
        {title && (
          <Words variant="heading" color={text}>
            {title}
          </Words>
        )}
        {message && <Words color={text}>{message}</Words>}
        {action && <TextLink {...action} color={text} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.input },
  body: { flex: 1, gap: space.xs },
  action: { marginTop: -space.sm, marginBottom: -space.md },
});
