import { getProfile } from '@car-meet-map/contract/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { openDirections } from '../../platform/directions';
import { Loaded } from '../../session/feedback';
import { useRead } from '../../session/queries';
import { Button, IconButton } from '../../ui/Button';
import { joinFacts } from '../../ui/format';
import { CloseIcon, NavigateIcon } from '../../ui/icons';
import { Column, Row, READ_CONTENT, Touchable } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { FriendButton } from '../friends/FriendButton';
import { useDistanceTo } from '../presence/presence-context';
import { BuildCard } from '../profile/BuildCard';
import { ContactLine, DriverHeader } from '../profile/DriverSummary';
import { DriverMenu } from '../safety/DriverMenu';
import { useLiveMap } from './live-map-context';

/** The position comes only from the live pin, so it leaves the sheet when the pin goes. */
export function DriverSheet({ userId, onClose }: { userId: string; onClose(): void }): ReactNode {
  const pin = useStore(useLiveMap().drivers, (pins) =>
    pins.find(({ user_id }) => user_id === userId),
  );
  const query = useRead(getProfile, { params: { userId } });
  const distance = useDistanceTo(pin);
  const driver = query.data ?? pin;
  const facts = pin ? joinFacts('Live now', distance && `${distance} away`) : 'Not on this map';

  return (
    <Sheet label="Driver" onClose={onClose}>
      <Row gap={0}>
        <Touchable
          label={READ_CONTENT}
          accessibilityHint="Opens their profile"
          style={{ flex: 1 }}
          onPress={() => router.push(`/u/${userId}`)}
        >
          {driver && <DriverHeader driver={driver} online={!!pin} facts={facts} />}
        </Touchable>
        {driver && <DriverMenu plain driver={{ ...driver, id: userId }} onBlocked={onClose} />}
        <IconButton plain icon={CloseIcon} label="Close" onPress={onClose} />
      </Row>
      <Loaded query={query}>
        {(profile) => (
          <>
            {profile.primary_vehicle && (
              <BuildCard raised vehicle={profile.vehicles?.[0] ?? profile.primary_vehicle} />
            )}
            <ContactLine profile={profile} />
            <Row gap={10} style={{ alignItems: 'flex-end', marginTop: 4 }}>
              <Column grow>
                <FriendButton profile={profile} />
              </Column>
              <Column grow>
                <Button
                  kind="primary"
                  icon={NavigateIcon}
                  label="Navigate"
                  disabled={!pin}
                  onPress={() => pin && void openDirections(pin)}
                />
              </Column>
            </Row>
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
