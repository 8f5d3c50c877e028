import type { Input } from '@car-meet-map/client/api';
import type { Endpoint } from '@car-meet-map/contract/endpoint';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { WriteFailure } from './feedback';
import { useWrite } from './writes';

interface Props<E extends Endpoint> {
  title: string;
  body?: string;
  label: string;
  closeLabel?: string;
  endpoint: E;
  input: Input<E>;
  refreshes?: Endpoint[];
  /** After it has closed. */
  onDone?(): unknown;
  onClose(): void;
  /** What to offer first. */
  children?: ReactNode;
}

/** Asks before a write that cannot be undone, and closes once it is done. */
export function Confirm<E extends Endpoint>(props: Props<E>): ReactNode {
  const { label, endpoint, input, refreshes, onDone, children, ...dialog } = props;
  const { send, busy, failure } = useWrite(endpoint, {
    refreshes,
    onDone: () => (dialog.onClose(), onDone?.()),
  });
  return (
    <Dialog {...dialog}>
      {children}
      <WriteFailure failure={failure} />
      <Button kind="danger" label={label} busy={busy} onPress={() => send(input)} />
    </Dialog>
  );
}
