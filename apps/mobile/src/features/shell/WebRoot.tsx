import { lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useToken } from '../../session/sign-in';
import { Button } from '../../ui/Button';
import { useFontsSettled } from '../../ui/fonts';
import { OfflineIcon } from '../../ui/icons';
import { Loading, StateMessage } from '../../ui/StateMessage';
import { SignInGate } from './SignInGate';

const Router = lazy<ComponentType>(() =>
  import('expo-router/build/qualified-entry').then(
    ({ App }) => ({ default: App }),
    () => ({ default: NotFetched }),
  ),
);

/** The router and all its screens are a script of their own, which sign-in does not wait for. */
export function WebRoot(): ReactNode {
  const signedIn = useToken() !== null;
  // Once started it stays, and its root layout shows sign-in as on a phone.
  const [routing, setRouting] = useState(signedIn);
  if (signedIn && !routing) setRouting(true);
  // Fetched beside the router, and not after it.
  useFontsSettled();
  return routing ? (
    <Suspense fallback={<Loading />}>
      <Router />
    </Suspense>
  ) : (
    <SafeAreaProvider>
      <SignInGate />
    </SafeAreaProvider>
  );
}

function NotFetched(): ReactNode {
  return (
    <StateMessage
      icon={OfflineIcon}
      title="Can't load the app"
      body="You're still signed in. Check your connection."
    >
      <Button kind="primary" label="Try again" onPress={() => location.reload()} />
    </StateMessage>
  );
}
