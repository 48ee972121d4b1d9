import NetInfo from '@react-native-community/netinfo';

// NetInfo would ping a Google address. Whether our own server answers is learnt from Firestore.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Tells at once, and on each change, whether the phone has a connection. Returns its stop. */
  watch: (onConnected) =>
    NetInfo.addEventListener(({ isConnected }) => onConnected(isConnected !== false)),
};
