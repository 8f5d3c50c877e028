import { blockDriver } from '@car-meet-map/contract/blocks';
import type { UserCard } from '@car-meet-map/contract/users';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../session/account';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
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
  const blocking = useWrite(blockDriver, {
    onDone() {
      close();
      onBlocked();
      // Any list may hold something of theirs.
      void queries.invalidateQueries();
    },
  });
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
        <Dialog
          title={`Block ${username}?`}
          body="You won't see each other's pins, profiles, meets, routes or comments, and any friendship ends. They are not told."
          onClose={close}
        >
          <WriteFailure failure={blocking.failure} />
          <Button
            kind="danger"
            label="Block"
            busy={blocking.busy}
            onPress={() => blocking.send({ params: { userId: id } })}
          />
        </Dialog>
      )}
    </>
  );
}
