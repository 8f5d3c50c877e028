import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AccountGate } from '../auth/AccountGate';
import { MemberApp } from './MemberApp';
import { SignInGate } from './SignInGate';

/** Sign-in and onboarding stand in front of the router, so a link still leads on after them. */
export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SignInGate>
        <AccountGate>
          <MemberApp />
        </AccountGate>
      </SignInGate>
    </GestureHandlerRootView>
  );
}
