import { signOut, signOutEverywhere } from '@car-meet-map/contract/auth';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../session/account';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { SignOutIcon } from '../../ui/icons';

export function SignOutButton(): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button icon={SignOutIcon} label="Sign out" onPress={() => setAsking(true)} />
      {asking && <SignOutDialog onClose={() => setAsking(false)} />}
    </>
  );
}

function SignOutDialog({ onClose }: { onClose(): void }): ReactNode {
  const { forget } = useAccount();
  const here = useWrite(signOut, { onDone: forget });
  const everywhere = useWrite(signOutEverywhere, { onDone: forget });
  const failure = here.failure ?? everywhere.failure;
  return (
    <Dialog
      title="Sign out?"
      body="Your pin comes down, and this device forgets your account."
      onClose={onClose}
    >
      <WriteFailure failure={failure} />
      {failure?.retry && <Button label="Just forget my account on this device" onPress={forget} />}
      <Button
        kind="primary"
        label="Sign out of this device"
        busy={here.busy}
        onPress={() => here.send({})}
      />
      <Button
        label="Sign out everywhere"
        busy={everywhere.busy}
        onPress={() => everywhere.send({})}
      />
    </Dialog>
  );
}
