import type { Cruise } from '@car-meet-map/contract/cruises';
import type { ReactNode } from 'react';
import { useShareLink } from '../../session/share-link';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ShareIcon } from '../../ui/icons';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';

const WHO = 'Anyone who has this code or link can join.';

export function InviteDialog({ cruise, onClose }: { cruise: Cruise; onClose(): void }): ReactNode {
  const link = useShareLink(`/c/${cruise.join_code}`, WHO);
  return (
    <Dialog title="Invite drivers" body={WHO} closeLabel="Done" onClose={onClose}>
      <QrCode url={link.url} size={200} />
      <Text
        selectable
        testID="code"
        variant="title"
        style={{ textAlign: 'center', letterSpacing: 8 }}
      >
        {cruise.join_code}
      </Text>
      <Button kind="primary" icon={ShareIcon} label="Share the link" onPress={link.share} />
      {link.dialog}
    </Dialog>
  );
}
