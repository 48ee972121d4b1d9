import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import ChoiceGroup from '../../frontend/src/components/inputs/ChoiceGroup';
import TickRow from '../../frontend/src/components/inputs/TickRow';
import SlideUpPanel from '../../frontend/src/components/layout/SlideUpPanel';
import { palette, tones } from '../../frontend/src/constants/colors';
import { MEDIA_MODES } from './fakeMediaStore';

const MODE_LABELS = { normal: 'Normal', slow: 'Slow', timeout: 'Time out', refuse: 'Refuse' };

/** A tab at the screen's left edge that opens the fault switches. For developers, so in English. */
export default function FaultPanel({ faults }) {
  const [open, setOpen] = useState(false);
  const { offline, media } = useStore(faults.store);

  if (!open) {
    return (
      <Pressable
        role="button"
        aria-label="Developer faults"
        hitSlop={{ right: 12 }}
        onPress={() => setOpen(true)}
        style={[styles.tab, (offline || media !== 'normal') && styles.active]}
      />
    );
  }
  return (
    <SlideUpPanel title="Developer faults" onClose={() => setOpen(false)}>
      <TickRow
        icon="cloud-offline-outline"
        title="Take the app offline"
        ticked={offline}
        onChange={(ticked) => faults.set({ offline: ticked })}
      />
      <ChoiceGroup
        label="Media store"
        options={MEDIA_MODES}
        labelOf={(mode) => MODE_LABELS[mode]}
        value={media}
        onChange={(mode) => faults.set({ media: mode })}
      />
    </SlideUpPanel>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    left: 0,
    top: '60%',
    width: 6,
    height: 48,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: palette.shadow,
  },
  active: { backgroundColor: tones.caution.mark },
});
