import { Alert, Share } from 'react-native';

export const dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),

  shareText: (message) => Share.share({ message }),
};
