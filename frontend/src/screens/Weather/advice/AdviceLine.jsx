import { StyleSheet, View } from 'react-native';
import IconDisc from '../../../components/content/IconDisc';
import Words from '../../../components/content/Words';
import { space } from '../../../constants/metrics';

export default function AdviceLine({ icon, tone, title, detail }) {
  return (
    <View accessible style={styles.line}>
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.words}>
        <Words variant="label">{title}</Words>
        <Words variant="caption">{detail}</Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
