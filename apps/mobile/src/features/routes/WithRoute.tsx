import { getRoute, type Route } from '@car-meet-map/contract/routes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '../../session/feedback';
import { useRead } from '../../session/queries';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';

/** Loads the route that the address names. */
export function WithRoute({ children }: { children(route: Route): ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getRoute, { params: { routeId: id } });
  return (
    <Loaded query={query} frame={(state) => <Screen onBack={goBack}>{state}</Screen>}>
      {children}
    </Loaded>
  );
}
