import { getProfile, type Profile } from '@car-meet-map/contract/users';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '../../session/feedback';
import { useRead } from '../../session/queries';
import { Column } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { FriendButton } from '../friends/FriendButton';
import { DriverMenu } from '../safety/DriverMenu';
import { BuildCard, nameOf } from './BuildCard';
import { ContactLine, DriverHeader } from './DriverSummary';

export function DriverScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getProfile, { params: { userId: id } });
  return (
    <Screen
      onBack={goBack}
      action={
        query.data &&
        query.data.relationship !== 'self' && <DriverMenu driver={query.data} onBlocked={goBack} />
      }
      footer={query.data && <FriendButton kind="primary" profile={query.data} />}
    >
      <Loaded query={query}>
        {(profile) => (
          <>
            <DriverHeader driver={profile} />
            <ContactLine profile={profile} />
            <Garage profile={profile} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Garage({ profile: { vehicles, primary_vehicle } }: { profile: Profile }): ReactNode {
  const shown = vehicles ?? (primary_vehicle ? [primary_vehicle] : []);
  return (
    <Column gap={8}>
      <Text variant="section">Garage</Text>
      {shown.map((vehicle, index) => (
        <BuildCard key={`${index} ${nameOf(vehicle)}`} vehicle={vehicle} />
      ))}
      {shown.length === 0 && <Text tone="quiet">No vehicles yet.</Text>}
    </Column>
  );
}
