import type { Route } from '@car-meet-map/contract/routes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { openDirections } from '../../platform/directions';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { NavigateIcon } from '../../ui/icons';

export function ToFirstStop({ route: { id, stops } }: { route: Route }): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button
        icon={NavigateIcon}
        label="To first stop"
        style={{ flex: 1 }}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title="To the first stop"
          body="Leaving for the maps app takes your pin down."
          onClose={close}
        >
          <Button
            kind="primary"
            label="Guide me in the app"
            onPress={() => (close(), router.push(`/guide/route/${id}`))}
          />
          <Button
            label="Open in maps app"
            onPress={() => (close(), stops[0] && void openDirections(stops[0]))}
          />
        </Dialog>
      )}
    </>
  );
}
