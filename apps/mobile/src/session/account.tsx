import { Api } from '@car-meet-map/client/api';
import { LiveSocket, type SocketStatus } from '@car-meet-map/client/socket';
import { linkChannel } from '@car-meet-map/contract/socket';
import { ApiError } from '@car-meet-map/contract/errors';
import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { onForegroundChange } from '../platform/foreground';
import { watchNetwork } from '../platform/network';
import { SERVER_URL } from '../platform/server-url';
import { restoreReads, saveReads } from './saved-reads';
import { forgetToken, isKeptToken } from './sign-in';

onlineManager.setEventListener(watchNetwork);
focusManager.setEventListener(onForegroundChange);

/** The connections of one signed-in driver, or of nobody. */
interface Account {
  api: Api;
  socket: LiveSocket;
  queries: QueryClient;
  forget(): void;
}

const AccountContext = createContext<Account | null>(null);

function createAccount(token = ''): Account {
  const forget = (): void => void forgetToken(token);
  return {
    forget,
    api: new Api({ baseUrl: SERVER_URL, token, onSignedOut: forget }),
    socket: new LiveSocket({ baseUrl: SERVER_URL, token }),
    queries: new QueryClient({
      defaultOptions: {
        queries: {
          networkMode: 'always',
          refetchOnReconnect: true,
          retry: (failures, error) => failures < 1 && !(error instanceof ApiError),
        },
        // A write is never queued for later: it fails now, and the driver decides whether to retry.
        mutations: { networkMode: 'always' },
      },
    }),
  };
}

/** Give it the token as its `key`, so that no cache or socket passes from one driver to the next. */
export function AccountProvider(props: { token?: string; children: ReactNode }): ReactNode {
  const { token } = props;
  const [account] = useState(() => createAccount(token));
  const [restored, setRestored] = useState(!token);
  useEffect(() => () => account.queries.clear(), [account]);
  useEffect(() => {
    if (!token) return undefined;
    let stopSaving: (() => void) | undefined;
    const restoring = restoreReads(account.queries).then(() => {
      stopSaving = saveReads(account.queries, () => isKeptToken(token));
      setRestored(true);
    });
    return () => void restoring.then(() => stopSaving?.());
  }, [account, token]);

  if (!restored) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queries}>{props.children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount needs an AccountProvider above it.');
  return account;
}

/** Keeps the socket open while the app is in the foreground. */
export function useOpenSocket(): void {
  const { socket, queries, forget } = useAccount();
  useEffect(() => {
    let wasDown = false;
    const subscriptions = [
      onForegroundChange((inForeground) => (inForeground ? socket.open() : socket.close())),
      onlineManager.subscribe(() => socket.reconnect()),
      socket.on(linkChannel, () => void queries.invalidateQueries()),
      socket.onStatus((status) => {
        if (status === 'signed_out') forget();
        // Events that were missed are not sent again.
        if (status === 'ready' && wasDown) void queries.invalidateQueries();
        wasDown = status === 'reconnecting';
      }),
    ];
    socket.open();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      socket.close();
    };
  }, [socket, queries, forget]);
}

export function useSocketStatus(): SocketStatus {
  const { socket } = useAccount();
  return useSyncExternalStore(
    (changed) => socket.onStatus(changed),
    () => socket.status,
  );
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
