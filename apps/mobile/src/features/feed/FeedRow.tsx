import type { FeedItem } from '@car-meet-map/contract/feed';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '../../session/queries';
import { UserAvatar } from '../../session/UserAvatar';
import { useNow } from '../../ui/clock';
import { formatAge, joinFacts } from '../../ui/format';
import { CheckIcon, FlagIcon, PingIcon, RouteIcon, type Icon } from '../../ui/icons';
import { Column, Row, READ_CONTENT, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { FONTS, TOUCH, useTheme } from '../../ui/theme';

const KINDS: Record<FeedItem['kind'], [Icon, verb: string, opens: string]> = {
  meet_created: [FlagIcon, 'put up the meet', '/m'],
  meet_joined: [CheckIcon, 'joined', '/m'],
  route_posted: [RouteIcon, 'posted the route', '/r'],
  friend_online: [PingIcon, 'came online', '/u'],
};

const STRONG = { fontFamily: FONTS.strong };

export function FeedRow({
  item: { kind, actor, ref_id, title, created_at },
}: {
  item: FeedItem;
}): ReactNode {
  const [Icon, verb, opens] = KINDS[kind];
  const theme = useTheme();
  const name = actor.id === useMe().id ? 'You' : actor.username;
  const about = joinFacts(actor.simulated && 'Simulated', formatAge(created_at, useNow()));
  return (
    <Touchable
      label={READ_CONTENT}
      style={{ paddingVertical: 9 }}
      onPress={() => router.push(`${opens}/${ref_id}`)}
    >
      <Row>
        <UserAvatar user={actor} size={TOUCH} />
        <Column gap={0} grow>
          <Text numberOfLines={3}>
            <Text style={STRONG}>{name}</Text>
            {` ${verb} `}
            <Text style={STRONG}>{title}</Text>
          </Text>
          <Text variant="small">{about}</Text>
        </Column>
        <Icon color={kind === 'friend_online' ? theme.live : theme.quiet} size={20} />
      </Row>
    </Touchable>
  );
}
