import { getMe, updateMe } from '@car-meet-map/contract/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { WriteFailure } from '../../session/feedback';
import { useMe } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { ShieldIcon } from '../../ui/icons';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { usePresenceState } from '../presence/presence-context';

/** Appears on first going live and stays until answered. It is no dialog: Go live is one tap. */
export function ZoneOffer(): ReactNode {
  const [{ zone_offered, visibility }, theme] = [useMe(), useTheme()];
  const live = usePresenceState(({ sharing }) => sharing === 'live');
  const declining = useWrite(updateMe, { refreshes: [getMe] });
  if (zone_offered || !live || visibility === 'hidden') return null;
  return (
    <Card role="status" gap={8} style={{ borderWidth: 1, borderColor: theme.line }}>
      <Row gap={10}>
        <ShieldIcon color={theme.text} size={19} />
        <Column gap={0} grow>
          <Text variant="label">Keep your home off the map</Text>
          <Text variant="small">Inside a privacy zone, nobody sees your pin.</Text>
        </Column>
      </Row>
      <WriteFailure failure={declining.failure} />
      <Row gap={4} style={{ justifyContent: 'flex-end' }}>
        <Button
          compact
          kind="plain"
          label="No thanks"
          busy={declining.busy}
          onPress={() => declining.send({ body: { zone_offered: true } })}
        />
        <Button compact label="Add a zone" onPress={() => router.push('/zone/new')} />
      </Row>
    </Card>
  );
}
