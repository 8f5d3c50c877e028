import { getConfig } from '@car-meet-map/contract/config';
import { SECOND } from '@car-meet-map/contract/time';
import { getMe } from '@car-meet-map/contract/users';
import { useEffect, useState, type ReactNode } from 'react';
import { useAccount } from '../../session/account';
import { useMe, useRead } from '../../session/queries';
import { Button } from '../../ui/Button';
import { OfflineIcon } from '../../ui/icons';
import { Loading, StateMessage } from '../../ui/StateMessage';
import { Onboarding } from './Onboarding';

const RETRY_EVERY_MS = 4 * SECOND;

/** How long to wait for the account as it is now, before starting with the device's copy of it. */
const PATIENCE_MS = 2 * SECOND;

/** Shows its children once the account has loaded and has been through onboarding. */
export function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const { queries } = useAccount();
  const needed = [useRead(getMe), useRead(getConfig)];
  const missing = needed.filter(({ data }) => !data);
  const failed = missing.some(({ errorUpdateCount }) => errorUpdateCount > 0);

  const [waited, setWaited] = useState(false);
  const settled = needed.every((read) => read.isFetchedAfterMount || read.failureCount > 0);
  if (settled && !waited) setWaited(true);
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!failed) return undefined;
    const timer = setInterval(() => void queries.refetchQueries(), RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [failed, queries]);

  if (missing.length === 0 && waited) return <OnboardingGate>{children}</OnboardingGate>;
  if (!failed) return <Loading />;
  return (
    <StateMessage
      icon={OfflineIcon}
      title="Can't sign in right now"
      body="The server isn't answering. You're still signed in, and we'll keep trying."
    >
      <Button kind="primary" label="Try again" onPress={() => void queries.refetchQueries()} />
    </StateMessage>
  );
}

function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const [isNew, setIsNew] = useState(useMe().username === null);
  return isNew ? <Onboarding onDone={() => setIsNew(false)} /> : children;
}
