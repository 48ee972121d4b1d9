import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * The largest box that fits, in whole points, with the shape of an upright photo or film. Any other
 * shape would hide part of the picture from the user, and on iOS would crop the photo.
 */
export default function PhotoFrame({ forFilm, children }) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [across, down] = forFilm ? [9, 16] : [3, 4];
  const unit = Math.floor(Math.min(room.width / across, room.height / down));

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View style={[styles.box, { width: across * unit, height: down * unit }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  box: { position: 'absolute' },
});
