import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import Words from '../content/Words';

export default function BusyState({ message }) {
  return (
    <View aria-live="polite" style={styles.state}>
      <ActivityIndicator size="large" color={palette.leaf} />
      <Words centred>{message}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xl },
});
