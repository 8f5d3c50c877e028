import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AccountProvider } from '../../session/account';
import { ErrorReports } from '../../session/error-reports';
import { useToken } from '../../session/sign-in';
import { useFontsSettled } from '../../ui/fonts';
import { useTheme } from '../../ui/theme';
import { SignInScreen } from '../auth/SignInScreen';

/** Shows sign-in until there is a token, and then its children inside that account. */
export function SignInGate({ children }: { children?: ReactNode }): ReactNode {
  const token = useToken() ?? undefined;
  const backgroundColor = useTheme().background;
  if (!useFontsSettled()) return null;
  return (
    <View style={{ flex: 1, backgroundColor }}>
      <StatusBar style="auto" />
      <AccountProvider key={token} token={token}>
        <ErrorReports />
        {token ? children : <SignInScreen />}
      </AccountProvider>
    </View>
  );
}
