import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import Icon from '../content/Icon';
import Words from '../content/Words';

const DOT = 24;

function Dot({ done, current, waiting }) {
  if (done) return <Icon name="checkmark-circle" size={DOT} color={palette.action} />;
  if (!current) return <Icon name="ellipse-outline" size={DOT} color={palette.outline} />;
  if (waiting) return <Icon name="radio-button-on" size={DOT} color={palette.action} />;
  return <ActivityIndicator aria-hidden color={palette.leaf} style={styles.spinner} />;
}

/** The names of `stages` down a line, ticked up to the one `reached`, which spins unless `waiting`. */
export default function StageTrail({ stages, reached, waiting }) {
  return (
    <View accessible role="progressbar" aria-label={stages[reached]}>
      {stages.map((name, index) => (
        <View key={name} style={styles.stage}>
          <View style={styles.track}>
            <Dot done={index < reached} current={index === reached} waiting={waiting} />
            {index < stages.length - 1 && (
              <View style={[styles.line, index < reached && styles.passed]} />
            )}
          </View>
          <Words variant={index === reached ? 'heading' : 'body'} style={styles.name}>
            {name}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center' },
  spinner: { width: DOT, height: DOT },
  line: { flexGrow: 1, width: 2, minHeight: space.lg, backgroundColor: palette.edge },
  passed: { backgroundColor: palette.action },
  name: { flex: 1, paddingTop: space.xs },
});
