import {
  callWaitUp,
  endCruise,
  removeCruiseMember,
  type Cruise,
} from '@car-meet-map/contract/cruises';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Confirm } from '../../session/Confirm';
import { WriteFailure } from '../../session/feedback';
import { useMe } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { SignOutIcon, WaitIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { LiveBar } from '../presence/LiveBar';
import { answersForGroup } from './alerts';
import { CRUISES } from './reads';
import { RegroupDialog } from './RegroupDialog';
import type { Ride } from './ride';
import { MyCruiseSharing } from './ShowMeChoice';

/** What stays in reach under the panel: who sees me, and the drive's few actions. */
export function CruiseButtons({ ride, cruise }: { ride: Ride; cruise: Cruise }): ReactNode {
  const { id: myId } = useMe();
  const waiting = useWrite(callWaitUp, { refreshes: CRUISES });
  const [dialog, setDialog] = useState<'regroup' | 'leave'>();
  const close = (): void => setDialog(undefined);
  const leading = myId === cruise.leader_id;
  const regroups = useStore(ride.roll, (roll) => answersForGroup(roll, cruise, myId));
  const params = { cruiseId: cruise.id };

  return (
    <>
      <Row>
        <LiveBar inCruise={cruise.show_to_members}>
          <MyCruiseSharing cruise={cruise} />
        </LiveBar>
      </Row>
      <WriteFailure failure={waiting.failure} />
      <Row gap={8}>
        <Button
          icon={WaitIcon}
          label="Wait up"
          busy={waiting.busy}
          style={{ flex: 1, paddingHorizontal: 10 }}
          onPress={() => waiting.send({ params })}
        />
        {regroups && <Button compact label="Regroup" onPress={() => setDialog('regroup')} />}
        <Button
          compact
          icon={regroups ? undefined : SignOutIcon}
          label={leading ? 'End' : 'Leave'}
          onPress={() => setDialog('leave')}
        />
      </Row>

      {dialog === 'regroup' && (
        <RegroupDialog cruise={cruise} navigation={ride.navigation} onClose={close} />
      )}
      {dialog === 'leave' && leading && (
        <Confirm
          title="End the cruise?"
          body="It ends for everyone, and so does their guidance."
          label="End for everyone"
          endpoint={endCruise}
          input={{ params }}
          refreshes={CRUISES}
          onClose={close}
        />
      )}
      {dialog === 'leave' && !leading && (
        <Confirm
          title="Leave the cruise?"
          body="Your sharing with it ends. You can join again with its code."
          label="Leave the cruise"
          endpoint={removeCruiseMember}
          input={{ params: { ...params, userId: myId } }}
          refreshes={CRUISES}
          onClose={close}
        />
      )}
    </>
  );
}
