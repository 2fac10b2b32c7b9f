import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { usePreferences } from '../contexts/PreferencesContext';
import { useSession } from '../contexts/SessionContext';
import { SyncProvider } from '../contexts/SyncContext';
import { SignInScreen } from '../core/SignInScreen';
import { WaitingScreen } from '../core/WaitingScreen';
import { useAccountSync } from '../hooks/useAccountSync';
import { loadLaterFonts } from '../services/device/fonts';
import { AppNavigator } from './AppNavigator';

const AFTER_FIRST_SCREEN = 2000;

function SignedIn({ user }) {
  const { language } = usePreferences();
  useAccountSync();
  useEffect(() => {
    const timer = language === 'ja' && setTimeout(() => loadLaterFonts().catch(() => {}), AFTER_FIRST_SCREEN);
    return () => clearTimeout(timer);
  }, [language]);
  return user.companyId ? <AppNavigator /> : <WaitingScreen />;
}

/** The navigator mounts only once the user is linked, so a link followed before signing in still opens its screen. */
export function Root() {
  const { user } = useSession();
  const { theme } = usePreferences();
  return (
    <>
      <StatusBar style={theme.dark ? 'dark' : 'light'} />
      {user === null && <SignInScreen />}
      {user && (
        <SyncProvider key={user.id}>
          <SignedIn user={user} />
        </SyncProvider>
      )}
    </>
  );
}
