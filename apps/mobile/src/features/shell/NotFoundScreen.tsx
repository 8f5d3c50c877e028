import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { MapIcon } from '../../ui/icons';
import { StateMessage } from '../../ui/StateMessage';

export function NotFoundScreen(): ReactNode {
  return (
    <StateMessage icon={MapIcon} title="Wrong turn" body="That link doesn't lead anywhere.">
      <Button kind="primary" label="Back to the map" onPress={() => router.replace('/')} />
    </StateMessage>
  );
}
