import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from './src/components/Overlays';
import { DialogProvider } from './src/contexts/DialogContext';
import { PreferencesProvider } from './src/contexts/PreferencesContext';
import { SessionProvider } from './src/contexts/SessionContext';
import { Root } from './src/navigation/Root';

export default function App() {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <PreferencesProvider>
          <DialogProvider>
            <SessionProvider>
              <Root />
            </SessionProvider>
            <Overlays />
          </DialogProvider>
        </PreferencesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
