import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import Touchable from '../buttons/Touchable';
import Icon from '../content/Icon';
import Words from '../content/Words';

/** Keeps optional content out of the way until asked for, or while it `mustShow`. */
export default function Disclosure({ label, mustShow = false, children }) {
  const [asked, setAsked] = useState(false);
  // Once forced open it stays so, or mending the last error would hide the field being typed in.
  if (mustShow && !asked) setAsked(true);
  return (
    <>
      <Touchable
        label={label}
        aria-expanded={asked}
        onPress={() => setAsked(!asked)}
        style={styles.row}
      >
        <Words variant="label" color={palette.action} style={styles.label}>
          {label}
        </Words>
        <Icon name={asked ? 'chevron-up' : 'chevron-down'} color={palette.action} />
      </Touchable>
      {asked && children}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
