import { listGuests, type Meet } from '@car-meet-map/contract/meets';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe, useRead } from '../../session/queries';
import { useUnits } from '../../session/units';
import { Tag, TypeTag } from '../../ui/Chip';
import { useNow } from '../../ui/clock';
import { formatDistance, joinFacts } from '../../ui/format';
import {
  ChevronIcon,
  ClockIcon,
  FriendsIcon,
  HostIcon,
  PinIcon,
  RouteIcon,
  type Icon,
} from '../../ui/icons';
import { Column, Row, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TOUCH, useTheme } from '../../ui/theme';
import { useDistanceTo } from '../presence/presence-context';
import { describeWhen } from './wording';

const NAMES_SHOWN = 3;

export function MeetFacts({ meet }: { meet: Meet }): ReactNode {
  const { title, types, host, route, status } = meet;
  const [theme, units, me] = [useTheme(), useUnits(), useMe()];
  const length = route?.distance_m ? formatDistance(route.distance_m, units) : undefined;
  return (
    <Column gap={0}>
      <Row gap={6} style={{ flexWrap: 'wrap', marginBottom: 6 }}>
        <Text
          variant="heading"
          style={{ flexGrow: 1, flexShrink: 1, fontSize: 30, lineHeight: 35 }}
        >
          {title}
        </Text>
        {status === 'live' && <Tag text="Live" color={theme.live} />}
        {meet.is_private && <Tag text="Private" color={theme.quiet} />}
        {types.map((type) => (
          <TypeTag key={type} type={type} />
        ))}
      </Row>
      <Fact icon={ClockIcon} text={describeWhen(meet, useNow())} />
      <Fact icon={PinIcon} text={joinFacts(meet.place_label, useDistanceTo(meet))} />
      {host && (
        <Fact
          icon={HostIcon}
          text={joinFacts(`Hosted by ${host.username}`, host.simulated && 'Simulated')}
          path={`/u/${host.id}`}
        />
      )}
      {route && (
        <Fact icon={RouteIcon} text={joinFacts(route.title, length)} path={`/r/${route.id}`} />
      )}
      {meet.has_route && !route && (
        <Fact icon={RouteIcon} text="It has a route, which its guests can open" />
      )}
      {meet.host_id !== me.id && <FriendsComing meetId={meet.id} />}
    </Column>
  );
}

function FriendsComing({ meetId }: { meetId: string }): ReactNode {
  const { id: myId } = useMe();
  const guests = useRead(listGuests, { params: { meetId } }).data?.items ?? [];
  const names = guests
    .filter(({ id, state }) => id !== myId && state !== 'none')
    .map(({ username }) => username);
  if (names.length === 0) return null;
  const others = names.length > NAMES_SHOWN ? ' and more friends' : '';
  return (
    <Fact
      icon={FriendsIcon}
      text={`With ${names.slice(0, NAMES_SHOWN).join(', ')}${others}`}
      path={`/guests/${meetId}`}
    />
  );
}

function Fact({ icon: Icon, text, path }: { icon: Icon; text: string; path?: string }): ReactNode {
  const { quiet } = useTheme();
  const row = (
    <Row gap={10} style={{ minHeight: path ? TOUCH : 36 }}>
      <Icon color={quiet} size={20} />
      <Text style={{ flex: 1 }}>{text}</Text>
      {path && <ChevronIcon color={quiet} size={18} />}
    </Row>
  );
  if (!path) return row;
  return (
    <Touchable label={text} onPress={() => router.push(path)}>
      {row}
    </Touchable>
  );
}
