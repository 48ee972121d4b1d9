import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../constants/metrics';
import ActionButton from '../buttons/ActionButton';
import IconDisc from '../content/IconDisc';
import Words from '../content/Words';

/**
 * What a screen shows in place of content. `action` holds the props of its one button.
 * It scrolls, since large text can push that button off the screen.
 */
export default function BlankState({ icon, tone, title, message, action, children }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      <View style={styles.disc}>
        <IconDisc icon={icon} tone={tone} size={64} />
      </View>
      <Words variant="title" role="heading" centred>
        {title}
      </Words>
      <Words centred>{message}</Words>
      {action && <ActionButton {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.lg },
  disc: { alignItems: 'center' },
  action: { marginTop: space.md },
});
