import type { Cruise } from '@car-meet-map/contract/cruises';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useMe, useServerConfig } from '../../session/queries';
import { useUnits } from '../../session/units';
import { formatDistance } from '../../ui/format';
import { ChevronIcon } from '../../ui/icons';
import { Column, Row, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { DRIVING_TOUCH, useIsWide, useTheme } from '../../ui/theme';
import { LocationOff } from '../presence/LocationOff';
import { usePresenceState } from '../presence/presence-context';
import { AT_REGROUP_M } from './alerts';
import { useHasFinished } from './arrival';
import { ConvoyStrip } from './ConvoyStrip';
import type { Ride } from './ride';
import { RideAlong } from './RideAlong';
import { RollCallList } from './RollCallList';
import { MyCruiseSharing } from './ShowMeChoice';
import { Warnings } from './Warnings';
import { describePlace } from './wording';

interface Props {
  ride: Ride;
  cruise: Cruise;
}

export function CruisePanel({ ride, cruise }: Props): ReactNode {
  const [{ id: myId, visibility }, { demo }, wide] = [useMe(), useServerConfig(), useIsWide()];
  const theme = useTheme();
  const roll = useStore(ride.roll);
  const live = usePresenceState(({ sharing }) => sharing === 'live');
  const arrived = useHasFinished(ride) || cruise.arrived;
  const [calling, setCalling] = useState(false);
  const place = describePlace(roll, cruise, myId);

  return (
    <>
      {demo ? !arrived && <RideAlong ride={ride} /> : <LocationOff purpose="be guided" />}
      <Column gap={8} style={{ minHeight: DRIVING_TOUCH, justifyContent: 'center' }}>
        <Row gap={6}>
          <Text variant="heading" style={{ flexGrow: 1 }}>
            {place}
          </Text>
          <NextHalt ride={ride} cruise={cruise} />
          <ChevronIcon color={theme.quiet} size={20} />
        </Row>
        <ConvoyStrip roll={roll} cruise={cruise} />
        {/* Laid over them, so that a screen reader still reads the words above. */}
        <Touchable
          label="Roll call"
          style={StyleSheet.absoluteFill}
          pressedStyle={{ backgroundColor: theme.surface }}
          onPress={() => setCalling(true)}
        />
      </Column>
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
