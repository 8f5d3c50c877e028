import type { ReactNode } from 'react';
import { useMe } from '../../session/queries';
import { useShareLink } from '../../session/share-link';
import { Button } from '../../ui/Button';
import { ShareIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { QrCode } from '../../ui/QrCode';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function MyQrScreen(): ReactNode {
  const { id, username } = useMe();
  const link = useShareLink(`/u/${id}`);
  return (
    <Screen
      title="My QR"
      onBack={goBack}
      footer={<Button kind="primary" icon={ShareIcon} label="Share my link" onPress={link.share} />}
    >
      <Column gap={16} style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}>
        <QrCode url={link.url} />
        <Text variant="heading">{username}</Text>
        <Text tone="quiet" style={{ textAlign: 'center', maxWidth: 300 }}>
          Let a friend point their phone's camera at this. It opens your profile, and doesn't say
          where you are.
        </Text>
      </Column>
      {link.dialog}
    </Screen>
  );
}
