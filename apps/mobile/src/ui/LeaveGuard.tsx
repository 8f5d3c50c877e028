import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { goBack } from './navigation';

interface Props {
  unsaved: boolean;
  /** Goes back without asking, once this is true. */
  finished?: boolean;
  /** Where to go then, if not back. */
  onFinished?(): void;
}

/** Asks before any way of going back throws typed text away. */
export function LeaveGuard({ unsaved, finished, onFinished = goBack }: Props): ReactNode {
  const [state, setState] = useState<'staying' | 'asking' | 'discarding'>('staying');
  const leaving = finished || state === 'discarding';
  usePreventRemove(unsaved && !leaving, () => setState('asking'));
  const leave = useEffectEvent(() => (finished ? onFinished() : goBack()));
  useEffect(() => void (leaving && leave()), [leaving]);

  if (state !== 'asking') return null;
  return (
    <Dialog
      title="Discard your changes?"
      closeLabel="Keep editing"
      onClose={() => setState('staying')}
    >
      <Button kind="danger" label="Discard" onPress={() => setState('discarding')} />
    </Dialog>
  );
}
