import { cancelMeet, replaceJoinCode, type Meet } from '@car-meet-map/contract/meets';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Confirm } from '../../session/Confirm';
import { Button } from '../../ui/Button';
import {
  AddFriendIcon,
  AnnounceIcon,
  CloseIcon,
  EditIcon,
  FriendsIcon,
  PinIcon,
  type Icon,
} from '../../ui/icons';
import { Card, Column, Row, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, themedStyles, useTheme } from '../../ui/theme';
import { AnnounceDialog } from './Announcement';
import { MEETS } from './reads';

export function HostTools({ meet }: { meet: Meet }): ReactNode {
  const { id, join_code } = meet;
  const [open, setOpen] = useState<'announce' | 'code' | 'cancel'>();
  const [theme, styles] = [useTheme(), useStyles()];
  const close = (): void => setOpen(undefined);
  const confirming = { input: { params: { meetId: id } }, refreshes: MEETS, onClose: close };

  const tools: [Icon, string, () => void][] = [
    [AddFriendIcon, 'Invite', () => router.push(`/invite/${id}`)],
    [AnnounceIcon, 'Announce', () => setOpen('announce')],
    [PinIcon, 'Move', () => router.push(`/move-meet/${id}`)],
    [FriendsIcon, 'Guests', () => router.push(`/guests/${id}`)],
    [EditIcon, 'Edit', () => router.push(`/meet-editor/${id}`)],
    [CloseIcon, 'Cancel meet', () => setOpen('cancel')],
  ];
  return (
    <Column gap={8}>
      {join_code && (
        <Card style={styles.code}>
          <Column gap={0} grow>
            <Text variant="small">Join code</Text>
            <Text
              selectable
              testID="join code"
              variant="heading"
              role="none"
              style={{ letterSpacing: 5 }}
            >
              {join_code}
            </Text>
          </Column>
          <Button compact label="Replace the code" text="Replace" onPress={() => setOpen('code')} />
        </Card>
      )}
      <Row role="group" aria-label="Host tools" gap={8} style={styles.grid}>
        {tools.map(([Icon, label, onPress]) => (
          <Touchable key={label} label={label} style={styles.tool} onPress={onPress}>
            <Icon color={theme.text} size={20} />
            <Text variant="label">{label}</Text>
          </Touchable>
        ))}
      </Row>
      <AnnounceDialog meet={meet} open={open === 'announce'} onClose={close} />
      {open === 'code' && (
        <Confirm
          title="Replace the code?"
          body="The old code, its links and its invitations stop working. Guests who are in stay in."
          label="Make a new code"
          endpoint={replaceJoinCode}
          {...confirming}
        />
      )}
      {open === 'cancel' && (
        <Confirm
          title="Cancel this meet?"
          body="Your guests are told. This can't be undone."
          label="Yes, cancel it"
          closeLabel="Keep it on"
          endpoint={cancelMeet}
          {...confirming}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  code: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  grid: { flexWrap: 'wrap', alignItems: 'stretch' },
  tool: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: 4,
    padding: 10,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
}));
