import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createQueryClient } from '../../src/config/queryClient';
import { DialogProvider } from '../../src/contexts/DialogContext';
import { PreferencesProvider } from '../../src/contexts/PreferencesContext';

export const ON_IOS = Platform.OS === 'ios';

/** Renders a part of the app inside its providers. */
export async function show(element) {
  const queryClient = createQueryClient();
  render(
    <GestureHandlerRootView>
      <PreferencesProvider>
        <DialogProvider>
          <QueryClientProvider client={queryClient}>{element}</QueryClientProvider>
        </DialogProvider>
      </PreferencesProvider>
    </GestureHandlerRootView>,
  );
  await act(async () => {});
}
