import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useLargeText } from '../../hooks/useLargeText';
import Panel from './Panel';
import ScrollPage from './ScrollPage';

/** A page that scrolls between its `answer` and its `footer`. With large text all three scroll. */
export default function AnswerPage({ answer, footer, children }) {
  const insets = useSafeAreaInsets();
  const largeText = useLargeText();

  if (largeText) {
    return (
      <ScrollPage>
        {answer && <Panel>{answer}</Panel>}
        {children}
        {footer}
      </ScrollPage>
    );
  }
  return (
    <>
      {answer && <View style={[styles.bar, styles.answer]}>{answer}</View>}
      <ScrollPage>{children}</ScrollPage>
      {footer && (
        <View style={[styles.bar, styles.footer, { paddingBottom: insets.bottom + space.md }]}>
          {footer}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderColor: palette.edge,
    backgroundColor: palette.surface,
  },
  answer: { borderBottomWidth: 1 },
  footer: { borderTopWidth: 1 },
});
