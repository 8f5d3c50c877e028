import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AccountProvider } from '../../session/account';
import { ErrorReports } from '../../session/error-reports';
import { useToken } from '../../session/sign-in';
import { useFontsSettled } from '../../ui/fonts';
import { useTheme } from '../../ui/theme';
import { AccountGate } from '../auth/AccountGate';
import { SignInScreen } from '../auth/SignInScreen';
import { MemberApp } from './MemberApp';

/** Sign-in and onboarding stand in front of the router, so a link still leads on after them. */
export function RootLayout(): ReactNode {
  const token = useToken() ?? undefined;
  const backgroundColor = useTheme().background;
  if (!useFontsSettled()) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      <StatusBar style="auto" />
      <AccountProvider key={token} token={token}>
        <ErrorReports />
        {token ? (
          <AccountGate>
            <MemberApp />
          </AccountGate>
        ) : (
          <SignInScreen />
        )}
      </AccountProvider>
    </GestureHandlerRootView>
  );
}
