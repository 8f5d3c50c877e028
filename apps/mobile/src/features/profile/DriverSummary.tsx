import type { Profile } from '@car-meet-map/contract/users';
import type { ReactNode } from 'react';
import { UserAvatar } from '../../session/UserAvatar';
import { countOf, joinFacts } from '../../ui/format';
import { AtIcon, LockIcon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

interface HeaderProps {
  driver: Pick<Profile, 'username' | 'photo_url' | 'vehicle_type' | 'simulated'> & Partial<Profile>;
  online?: boolean;
  facts?: string;
}

export function DriverHeader({ driver, online, facts }: HeaderProps): ReactNode {
  const { username, simulated, mutual_count: mutual } = driver;
  const about = joinFacts(
    simulated && 'Simulated',
    facts,
    !!mutual && countOf(mutual, 'mutual friend'),
  );
  return (
    <Row gap={14}>
      <UserAvatar user={driver} size={64} online={online} />
      <Column gap={0} grow>
        <Text variant="heading" numberOfLines={2}>
          {username}
        </Text>
        {about !== '' && <Text variant="small">{about}</Text>}
      </Column>
    </Row>
  );
}

export function ContactLine({
  profile: { contact_line, vehicles },
}: {
  profile: Profile;
}): ReactNode {
  const { quiet } = useTheme();
  if (vehicles && !contact_line) return null;
  const Icon = vehicles ? AtIcon : LockIcon;
  return (
    <Row gap={10}>
      <Icon color={quiet} size={20} />
      <Text selectable tone={vehicles ? 'text' : 'quiet'} style={{ flex: 1 }}>
        {contact_line ?? 'The garage and contact line are for friends.'}
      </Text>
    </Row>
  );
}
