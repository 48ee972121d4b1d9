import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, Modal } from 'react-native';

/**
 * An edge-to-edge Modal that steps aside while a tapped notification has another screen open.
 * Otherwise iOS would leave it on top, and Android would close it without telling React.
 */
export default function ScreenModal({ onClose, ...modalProps }) {
  // A keyboard that is already open would cover it: a view avoids only one that it saw opening.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Modal
      visible={useIsFocused()}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      {...modalProps}
    />
  );
}
