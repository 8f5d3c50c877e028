import { blockDriver } from '@car-meet-map/contract/blocks';
import type { UserCard } from '@car-meet-map/contract/users';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../session/account';
import { Confirm } from '../../session/Confirm';
import { Button, IconButton } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { BlockIcon, MoreIcon, ReportIcon } from '../../ui/icons';
import { openReport } from './report';

interface Props {
  driver: Pick<UserCard, 'id' | 'username'>;
  plain?: boolean;
  /** Leaves whatever was showing the driver. */
  onBlocked(): void;
}

export function DriverMenu({ driver: { id, username }, plain, onBlocked }: Props): ReactNode {
  const [open, setOpen] = useState<'menu' | 'block'>();
  const close = (): void => setOpen(undefined);
  const { queries } = useAccount();
  function leave(): void {
    onBlocked();
    // Any list may hold something of theirs.
    void queries.invalidateQueries();
  }
  return (
    <>
      <IconButton
        plain={plain}
        icon={MoreIcon}
        label={`Block or report ${username}`}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <Dialog title={username} onClose={close}>
          <Button
            icon={ReportIcon}
            label="Report this driver"
            onPress={() => (close(), openReport('driver', id))}
          />
          <Button icon={BlockIcon} label="Block this driver" onPress={() => setOpen('block')} />
        </Dialog>
      )}
      {open === 'block' && (
        <Confirm
          title={`Block ${username}?`}
          body="You won't see each other's pins, profiles, meets, routes or comments, and any friendship ends. They are not told."
          label="Block"
          endpoint={blockDriver}
          input={{ params: { userId: id } }}
          onDone={leave}
          onClose={close}
        />
      )}
    </>
  );
}
