import {
  listRoutes,
  ROUTE_SCOPES,
  type RouteScope,
  type RouteSummary,
} from '@car-meet-map/contract/routes';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { ConnectionBanner, Loaded } from '../../session/feedback';
import { readOn, useReadPages } from '../../session/queries';
import { useUnits } from '../../session/units';
import { Button } from '../../ui/Button';
import { ChipChoice } from '../../ui/ChipChoice';
import { formatDistance, formatDuration, joinFacts } from '../../ui/format';
import { PlusIcon, RouteIcon } from '../../ui/icons';
import { Card, Column, Row, READ_CONTENT, Touchable } from '../../ui/layout';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { JoinCruiseField, MyCruises } from '../cruise/entry';
import { ProfileButton } from '../profile/ProfileButton';
import { Sparkline } from './ElevationChart';
import { byline, formatRating } from './wording';

const SCOPES: Record<RouteScope, [label: string, whenEmpty: string]> = {
  community: ['Community', 'Nobody has shared a route. Build the first one.'],
  friends: ['Friends', "Your friends' routes will show here."],
  mine: ['My routes', 'Tap a few stops on the map, or import a GPX file.'],
};

export function RoutesScreen(): ReactNode {
  const [scope, setScope] = useState<RouteScope>('community');
  const routes = useReadPages(listRoutes, { scope });
  const { refetch } = routes;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const actions = (
    <>
      <Button
        compact
        kind="primary"
        icon={PlusIcon}
        label="Build a route"
        text="Build"
        onPress={() => router.push('/route-builder/new')}
      />
      <ProfileButton />
    </>
  );
  return (
    <Screen list title="Routes" action={actions}>
      <Column gap={6} style={{ paddingHorizontal: GUTTER, paddingBottom: 8 }}>
        <ConnectionBanner />
        <MyCruises />
        <JoinCruiseField />
        <ChipChoice
          label="Whose routes"
          options={ROUTE_SCOPES.map((each) => [each, SCOPES[each][0]])}
          value={scope}
          onChange={setScope}
        />
      </Column>
      <Loaded query={routes}>
        {(items) =>
          items.length === 0 ? (
            <StateMessage icon={RouteIcon} title="No routes yet" body={SCOPES[scope][1]} />
          ) : (
            <List
              key={scope}
              entries={items}
              rowHeight={104}
              renderRow={(route) => <RouteCard route={route} />}
              onEndReached={() => readOn(routes)}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function RouteCard({ route }: { route: RouteSummary }): ReactNode {
  const { id, title, distance_m, duration_s, elevation_m, rating } = route;
  const units = useUnits();
  const drive =
    distance_m === null
      ? 'Not routed yet'
      : joinFacts(formatDistance(distance_m, units), formatDuration(duration_s ?? 0));
  const facts = joinFacts(
    drive,
    formatRating(rating) + (rating.count > 0 ? ` (${rating.count})` : ''),
  );
  return (
    <Touchable
      label={READ_CONTENT}
      style={{ paddingBottom: 8 }}
      onPress={() => router.push(`/r/${id}`)}
    >
      <Card gap={2}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Row>
          <Column gap={4} grow>
            <Text variant="small">{byline(route)}</Text>
            <Text variant="label">{facts}</Text>
          </Column>
          {elevation_m && <Sparkline heights={elevation_m} />}
        </Row>
      </Card>
    </Touchable>
  );
}
