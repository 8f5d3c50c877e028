import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { reportError } from '../../session/error-reports';
import { Button } from '../../ui/Button';
import { AlertIcon } from '../../ui/icons';
import { StateMessage } from '../../ui/StateMessage';
import { useTheme } from '../../ui/theme';

/** Takes the whole app's place, which closes the socket and so takes the pin down. */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  useEffect(() => reportError(error), [error]);
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().background }}>
      <StateMessage
        icon={AlertIcon}
        title="The app broke down"
        body="You're not sharing your location now, and what you saved is safe."
      >
        {/* A reload, because on the web the cause may be a script that a new release replaced. */}
        <Button kind="primary" label="Restart" onPress={() => void reloadAppAsync()} />
      </StateMessage>
    </View>
  );
}
