import { DROPPED_PIN } from '@car-meet-map/contract/places';
import {
  getRoute,
  listRoutes,
  rateRoute,
  replanRoute,
  type Plan,
  type Route,
} from '@car-meet-map/contract/routes';
import { useState, type ReactNode } from 'react';
import { ConnectionBanner, WriteFailure } from '../../session/feedback';
import { useMe } from '../../session/queries';
import { useUnits } from '../../session/units';
import { useWrite } from '../../session/writes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { countOf, formatDistance } from '../../ui/format';
import { RouteIcon, StarIcon } from '../../ui/icons';
import { Column, Row, Touchable } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TOUCH, useTheme } from '../../ui/theme';
import { StartCruiseButton } from '../cruise/entry';
import { Figure, PlanSummary, useChartPointer } from './PlanSummary';
import { RouteActions } from './RouteActions';
import { RouteMap } from './RouteMap';
import { SaveMapButton } from './SaveMapButton';
import { ToFirstStop } from './ToFirstStop';
import { WithRoute } from './WithRoute';
import { byline, formatRating } from './wording';

const REFRESH = { refreshes: [getRoute, listRoutes] };

export function RouteScreen(): ReactNode {
  return <WithRoute>{(route) => <RouteDetail route={route} />}</WithRoute>;
}

function RouteDetail({ route }: { route: Route }): ReactNode {
  const { title, stops, path, rating } = route;
  const mine = useMe().id === route.author_id;
  const pointer = useChartPointer(path);
  const ratings = <Figure value={formatRating(rating)} label={countOf(rating.count, 'rating')} />;
  return (
    <Screen
      onBack={goBack}
      hero={<RouteMap stops={stops} path={path} dot={pointer.place} fitKey={path} />}
      action={<RouteActions route={route} mine={mine} />}
      footer={
        <Row gap={8}>
          <ToFirstStop route={route} />
          <StartCruiseButton route={route} />
        </Row>
      }
    >
      <Column gap={0} style={{ marginTop: 8, marginBottom: -8 }}>
        <Text variant="heading">{title}</Text>
        <Text variant="small">{byline(route)}</Text>
      </Column>
      {path ? (
        <PlanSummary plan={route as Plan} pointer={pointer}>
          {ratings}
        </PlanSummary>
      ) : (
        <Unrouted route={route} mine={mine} />
      )}
      <ConnectionBanner />
      {!mine && <MyRating route={route} />}
      <Column gap={8}>
        <Text variant="section">{countOf(stops.length, 'stop')}</Text>
        {stops.map(({ label }, index) => (
          <Text key={index}>{`${index + 1}.  ${label || DROPPED_PIN}`}</Text>
        ))}
      </Column>
      <SaveMapButton route={route} />
      {route.turns && <Turns turns={route.turns} />}
    </Screen>
  );
}

function Unrouted({ route, mine }: { route: Route; mine: boolean }): ReactNode {
  const planning = useWrite(replanRoute, REFRESH);
  const action = {
    label: 'Plan it',
    onPress: (): void => planning.send({ params: { routeId: route.id } }),
  };
  return (
    <>
      <Banner
        icon={RouteIcon}
        title="Not routed yet"
        body="It has stops, but no path or distance."
        action={mine ? action : undefined}
      />
      <WriteFailure failure={planning.failure} />
    </>
  );
}

function MyRating({ route: { id, my_stars } }: { route: Route }): ReactNode {
  const rating = useWrite(rateRoute, REFRESH);
  const { accent, accentText, quiet } = useTheme();
  return (
    <Column gap={4} style={{ marginVertical: -8 }}>
      <Row role="radiogroup" aria-label="Your rating" gap={0}>
        <Text style={{ flex: 1 }}>Your rating</Text>
        {[1, 2, 3, 4, 5].map((stars) => {
          const lit = stars <= (my_stars ?? 0);
          return (
            <Touchable
              key={stars}
              role="radio"
              label={countOf(stars, 'star')}
              aria-checked={stars === my_stars}
              disabled={rating.busy}
              style={{
                width: TOUCH,
                height: TOUCH,
                alignItems: 'center',
                justifyContent: 'center',
              }}
              onPress={() => rating.send({ params: { routeId: id }, body: { stars } })}
            >
              <StarIcon size={28} color={lit ? accentText : quiet} fill={lit ? accent : 'none'} />
            </Touchable>
          );
        })}
      </Row>
      <WriteFailure failure={rating.failure} />
    </Column>
  );
}

function Turns({ turns }: Pick<Plan, 'turns'>): ReactNode {
  const [shown, setShown] = useState(false);
  const units = useUnits();
  return (
    <Column gap={10}>
      <Button
        compact
        label={shown ? 'Hide the turns' : 'Show the turns'}
        onPress={() => setShown(!shown)}
      />
      {shown &&
        turns.map(({ at_m, instruction }, index) => (
          <Row key={index}>
            <Text variant="small" style={{ minWidth: 56 }}>
              {formatDistance(at_m, units)}
            </Text>
            <Text style={{ flex: 1 }}>{instruction}</Text>
          </Row>
        ))}
    </Column>
  );
}
