import type { Cruise } from '@car-meet-map/contract/cruises';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useMe, useServerConfig } from '../../session/queries';
import { useUnits } from '../../session/units';
import { formatDistance } from '../../ui/format';
import { ChevronIcon } from '../../ui/icons';
import { Column, Row, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsWide, useTheme } from '../../ui/theme';
import { LocationOff } from '../presence/LocationOff';
import { usePresenceState } from '../presence/presence-context';
import { useHasFinished } from './arrival';
import { ConvoyStrip } from './ConvoyStrip';
import type { Ride } from './ride';
import { RideAlong } from './RideAlong';
import { RollCallList } from './RollCallList';
import { MyCruiseSharing } from './ShowMeChoice';
import { Warnings } from './Warnings';
import { describePlace } from './wording';

/** A regroup point stays up for a car that has stopped a little past it. */
const AT_REGROUP_M = 100;

interface Props {
  ride: Ride;
  cruise: Cruise;
}

export function CruisePanel({ ride, cruise }: Props): ReactNode {
  const [{ id: myId, visibility }, { demo }, wide] = [useMe(), useServerConfig(), useIsWide()];
  const roll = useStore(ride.roll);
  const live = usePresenceState(({ sharing }) => sharing === 'live');
  const arrived = useHasFinished(ride) || cruise.arrived;
  const [calling, setCalling] = useState(false);
  const place = describePlace(roll, cruise, myId);

  return (
    <>
      {demo ? !arrived && <RideAlong ride={ride} /> : <LocationOff purpose="be guided" />}
      <Touchable label={`Roll call. ${place}`} onPress={() => setCalling(true)}>
        <Column gap={8}>
          <Row gap={6}>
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
      {!live && !arrived && visibility !== 'everyone' && <MyCruiseSharing cruise={cruise} />}
      {(wide || calling) && (
        <RollCallList
          roll={roll}
          cruise={cruise}
          onClose={calling ? () => setCalling(false) : undefined}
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
