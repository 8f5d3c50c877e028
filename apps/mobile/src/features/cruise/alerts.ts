import { SPLIT_M, type RollCall } from '@car-meet-map/client/guidance/roll-call';
import { WAIT_UP_LASTS_MS, type Cruise } from '@car-meet-map/contract/cruises';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMe } from '../../session/queries';
import { useUnits } from '../../session/units';
import { say } from '../guidance/voice';
import { spokenDistance } from '../guidance/wording';
import type { Ride } from './ride';
import { describeSplit, nameIn } from './wording';

/** A car this near the regroup point, on either side, is at it. */
export const AT_REGROUP_M = 100;
/** The group must close up this far before another split is spoken of. */
const TOGETHER_M = SPLIT_M / 2;

/** The car in front and the leader: both are warned of a split, and can set a regroup point. */
export function answersForGroup({ leadId }: RollCall, cruise: Cruise, myId: string): boolean {
  return myId === leadId || myId === cruise.leader_id;
}

/** The latest call to wait, for a minute from when this phone heard of it. */
export function useWaitUp({ wait_up }: Cruise): Cruise['wait_up'] {
  const [expiredAt, setExpiredAt] = useState<string>();
  const calledAt = wait_up?.called_at;
  useEffect(() => {
    const timer = setTimeout(() => setExpiredAt(calledAt), WAIT_UP_LASTS_MS);
    return () => clearTimeout(timer);
  }, [calledAt]);
  return calledAt === expiredAt ? null : wait_up;
}

/** Says aloud what a driver must not have to read. */
export function useSpokenAlerts(ride: Ride, cruise: Cruise, enabled: boolean): void {
  const [{ id: myId }, units] = [useMe(), useUnits()];
  const distance = (metres: number): string => spokenDistance(metres, units);
  const tell = (text: string): void => void (enabled && say(text));

  const tellWaitUp = useEffectEvent(() => {
    const caller = cruise.wait_up?.user_id ?? null;
    if (caller !== myId) tell(`${nameIn(cruise, caller)} asks you to wait up.`);
  });
  const calledAt = cruise.wait_up?.called_at;
  useEffect(() => void (calledAt && tellWaitUp()), [calledAt]);

  const tellRegroup = useEffectEvent((atM: number) => {
    const aheadM = atM - (ride.navigation.guidance.getState()?.alongM ?? 0);
    if (aheadM > AT_REGROUP_M) tell(`Regroup in ${distance(aheadM)}.`);
  });
  const { regroup_m } = cruise;
  useEffect(() => void (regroup_m !== null && tellRegroup(regroup_m)), [regroup_m]);

  const tellSplit = useEffectEvent((roll: RollCall): boolean => {
    const split =
      answersForGroup(roll, cruise, myId) && describeSplit(roll, cruise, myId, distance);
    if (split) tell(`The group has split. ${split}.`);
    return Boolean(split);
  });
  useEffect(() => {
    let told = false;
    return ride.roll.subscribe((roll) => {
      // Cars that lose signal have not closed up.
      told = told ? !roll.gap || roll.gap.metres > TOGETHER_M : tellSplit(roll);
    });
  }, [ride]);
}
