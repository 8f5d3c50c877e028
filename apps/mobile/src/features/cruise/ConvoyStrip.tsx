import type { Car, RollCall } from '@car-meet-map/client/guidance/roll-call';
import type { Cruise } from '@car-meet-map/contract/cruises';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../../session/queries';
import { UserAvatar } from '../../session/UserAvatar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { roleOf, STATUSES } from './wording';

const MOST_SHOWN = 7;
const AVATAR = 38;

/** Both ends of a long line, and the cars around mine. */
function shorten(cars: Car[], myId: string): Car[] {
  if (cars.length <= MOST_SHOWN) return cars;
  const between = MOST_SHOWN - 2;
  const mine = cars.findIndex(({ id }) => id === myId);
  const from = Math.max(1, Math.min(mine - Math.floor(between / 2), cars.length - 1 - between));
  return [...cars.slice(0, 1), ...cars.slice(from, from + between), ...cars.slice(-1)];
}

/** The order at a glance, with the front on the right. The roll call says the same in words. */
export function ConvoyStrip({ roll, cruise }: { roll: RollCall; cruise: Cruise }): ReactNode {
  const [styles, { id: myId }] = [useStyles(), useMe()];
  const placed = roll.cars.filter(({ alongM }) => alongM !== undefined);
  if (placed.length < 2) return null;
  return (
    <Row gap={0} style={styles.strip}>
      <View style={styles.road} />
      {[...shorten(placed, myId)].reverse().map(({ id, status }) => {
        const member = cruise.members.find((each) => each.id === id);
        const isAway = status === 'no_signal' || status === 'off';
        const caption = status === 'on' ? roleOf(roll, id) : STATUSES[status];
        return (
          <Column key={id} gap={2} style={styles.car}>
            {member && (
              <UserAvatar
                user={isAway ? { ...member, vehicle_type: null } : member}
                size={AVATAR}
              />
            )}
            <Text
              variant="small"
              tone={id === myId ? 'text' : 'quiet'}
              maxFontSizeMultiplier={1.1}
              style={styles.caption}
            >
              {id === myId ? 'You' : (caption ?? ' ')}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: { justifyContent: 'space-between', alignItems: 'flex-start' },
  road: {
    position: 'absolute',
    top: AVATAR / 2 - 2,
    left: AVATAR / 2,
    right: AVATAR / 2,
    height: 4,
    backgroundColor: theme.line,
  },
  car: { width: AVATAR, alignItems: 'center' },
  caption: { width: AVATAR + 6, fontSize: 12, lineHeight: 15, textAlign: 'center' },
}));
