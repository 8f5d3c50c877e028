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
import { useMe, useServerConfig } from '../../session/queries';
import { useUnits } from '../../session/units';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { formatDistance } from '../../ui/format';
import { ChevronIcon, FlagIcon, SignOutIcon, WaitIcon } from '../../ui/icons';
import { Column, Row, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TOUCH, useTheme } from '../../ui/theme';
import { LiveBar } from '../presence/LiveBar';
import { usePresenceState } from '../presence/presence-context';
import { ConvoyStrip } from './ConvoyStrip';
import { CRUISES } from './reads';
import { RegroupDialog } from './RegroupDialog';
import type { Ride } from './ride';
import { RideAlong } from './RideAlong';
import { RollCallDialog } from './RollCallDialog';
import { MyCruiseSharing } from './ShowMeChoice';
import { Warnings } from './Warnings';
import { describePlace } from './wording';

/** A regroup point stays up for a car that has stopped a little past it. */
const AT_REGROUP_M = 100;
const LARGE = { minHeight: 62 };

interface Props {
  ride: Ride;
  cruise: Cruise;
}

export function CruisePanel({ ride, cruise }: Props): ReactNode {
  const [{ id: myId }, { demo }] = [useMe(), useServerConfig()];
  const roll = useStore(ride.roll);
  const live = usePresenceState(({ sharing }) => sharing === 'live');
  const waiting = useWrite(callWaitUp, { refreshes: CRUISES });
  const [dialog, setDialog] = useState<'roll' | 'regroup' | 'leave'>();
  const close = (): void => setDialog(undefined);
  const leading = myId === cruise.leader_id;
  const params = { cruiseId: cruise.id };
  const place = describePlace(roll, cruise, myId);

  return (
    <>
      <Touchable label={`Roll call. ${place}`} onPress={() => setDialog('roll')}>
        <Column gap={2}>
          <Row gap={6} style={{ minHeight: TOUCH }}>
            <Text variant="heading" style={{ flexGrow: 1 }}>
              {place}
            </Text>
            <NextHalt ride={ride} cruise={cruise} />
            <ChevronIcon color={useTheme().quiet} size={20} />
          </Row>
          <ConvoyStrip roll={roll} cruise={cruise} />
        </Column>
      </Touchable>
      <Warnings roll={roll} cruise={cruise} />
      {demo && !cruise.arrived && <RideAlong ride={ride} />}
      {!live && !cruise.arrived && <MyCruiseSharing cruise={cruise} />}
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
          style={[LARGE, { flexGrow: 1, paddingHorizontal: 10 }]}
          onPress={() => waiting.send({ params })}
        />
        {leading && (
          <Button
            compact
            icon={FlagIcon}
            label="Regroup"
            style={LARGE}
            onPress={() => setDialog('regroup')}
          />
        )}
        <Button
          compact
          icon={leading ? undefined : SignOutIcon}
          label={leading ? 'End' : 'Leave'}
          style={LARGE}
          onPress={() => setDialog('leave')}
        />
      </Row>

      {dialog === 'roll' && <RollCallDialog roll={roll} cruise={cruise} onClose={close} />}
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

function NextHalt({ ride: { navigation }, cruise: { regroup_m } }: Props): ReactNode {
  const [units, { accentText }] = [useUnits(), useTheme()];
  const alongM = useStore(navigation.guidance, (guidance) => guidance?.alongM ?? 0);
  const away = (atM: number): string => formatDistance(atM - alongM, units);

  if (regroup_m !== null && regroup_m + AT_REGROUP_M > alongM) {
    return (
      <Text variant="strong" style={{ flexShrink: 1, color: accentText }}>
        {regroup_m - alongM < AT_REGROUP_M ? 'Regroup here' : `Regroup in ${away(regroup_m)}`}
      </Text>
    );
  }
  const [next, afterThat] = navigation.course.stopsM.filter((atM) => atM > alongM);
  return (
    <Text tone="quiet" style={{ flexShrink: 1 }}>
      {next && `${afterThat ? 'Next stop' : 'Finish'} in ${away(next)}`}
    </Text>
  );
}
