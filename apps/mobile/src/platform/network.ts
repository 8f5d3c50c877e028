import NetInfo from '@react-native-community/netinfo';

// Its default test of the connection would call a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the present state, then each change. */
export function watchNetwork(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
