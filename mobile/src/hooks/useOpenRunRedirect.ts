import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Opens the Run screen once after a launch or a sign-in, if the account has an open run. */
export function useOpenRunRedirect(): void {
  const { recorder } = useServices();
  const navigation = useNavigation();
  const isRestored = useStore(recorder.store, ({ status }) => status === 'ready');
  useEffect(() => {
    if (isRestored && recorder.store.getState().run) navigation.navigate('Run');
  }, [isRestored, recorder, navigation]);
}
