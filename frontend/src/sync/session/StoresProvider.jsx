import { useEffect } from 'react';
import { AppState } from 'react-native';
import { StoresContext } from './StoresContext';

export default function StoresProvider({ stores, children }) {
  useEffect(() => {
    const stop = stores.start();
    const subscription = AppState.addEventListener('change', (appState) => {
      const { user, data } = stores.session.getState();
      if (user && appState === 'active') data.resume();
    });
    return () => {
      subscription.remove();
      stop();
    };
  }, [stores]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}
