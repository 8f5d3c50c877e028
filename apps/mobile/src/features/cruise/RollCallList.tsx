import type { RollCall } from '@car-meet-map/client/guidance/roll-call';
import { removeCruiseMember, type Cruise, type CruiseMember } from '@car-meet-map/contract/cruises';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Confirm } from '../../session/Confirm';
import { useMe } from '../../session/queries';
import { useUnits } from '../../session/units';
import { Button, IconButton } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { countOf, formatDistance, joinFacts } from '../../ui/format';
import { CloseIcon, RouteIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { DriverRow } from '../profile/DriverRow';
import { CRUISES } from './reads';
import { describeCar, roleOf } from './wording';

interface Props {
  roll: RollCall;
  cruise: Cruise;
  /** Makes it a dialog. */
  onClose?(): void;
}

export function RollCallList({ roll, cruise, onClose }: Props): ReactNode {
  const [{ id: myId }, units] = [useMe(), useUnits()];
  const [removing, setRemoving] = useState<CruiseMember>();
  const mine = roll.cars.find(({ id }) => id === myId);
  const unnamed = cruise.member_count - cruise.members.length;
  const open = (path: string): void => (onClose?.(), router.push(path));

  if (removing) {
    return (
      <Confirm
        title={`Remove ${removing.username}?`}
        body="They stop seeing this cruise at once, and cannot join it again."
        label="Remove"
        endpoint={removeCruiseMember}
        input={{ params: { cruiseId: cruise.id, userId: removing.id } }}
        refreshes={CRUISES}
        onClose={() => setRemoving(undefined)}
      />
    );
  }
  const list = (
    <>
      <Column gap={0} testID="roll">
        {roll.cars.map((car) => {
          const member = cruise.members.find(({ id }) => id === car.id);
          if (!member) return null;
          const isMe = car.id === myId;
          const whereabouts =
            member.visible || isMe
              ? describeCar(car, mine, (metres) => formatDistance(metres, units))
              : 'Not shown to you';
          return (
            <DriverRow
              key={car.id}
              driver={member}
              detail={joinFacts(
                isMe && 'You',
                car.id === cruise.leader_id && 'Leader',
                roleOf(roll, car.id),
                whereabouts,
              )}
              onPress={() => open(`/u/${car.id}`)}
            >
              {myId === cruise.leader_id && !isMe && (
                <IconButton
                  plain
                  icon={CloseIcon}
                  label={`Remove ${member.username}`}
                  onPress={() => setRemoving(member)}
                />
              )}
            </DriverRow>
          );
        })}
      </Column>
      {unnamed > 0 && <Text variant="small">And {countOf(unnamed, 'car')} not shown to you.</Text>}
      {cruise.route_id && (
        <Button
          icon={RouteIcon}
          label="Open the route"
          onPress={() => open(`/r/${cruise.route_id}`)}
        />
      )}
    </>
  );
  if (!onClose) return list;
  return (
    <Dialog title="Roll call" body={cruise.title} closeLabel="Done" onClose={onClose}>
      {list}
    </Dialog>
  );
}
