import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { goBack } from './navigation';

interface Props {
  unsaved: boolean;
  /** Goes back without asking, once this is true. */
  finished?: boolean;
}

/** Asks before any way of going back throws typed text away. */
export function LeaveGuard({ unsaved, finished }: Props): ReactNode {
  const [state, setState] = useState<'staying' | 'asking' | 'discarding'>('staying');
  const leaving = finished || state === 'discarding';
  usePreventRemove(unsaved && !leaving, () => setState('asking'));
  useEffect(() => void (leaving && goBack()), [leaving]);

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
