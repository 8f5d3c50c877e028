import type { LatLng } from '@car-meet-map/contract/geometry';
import {
  createRoute,
  getRoute,
  listRoutes,
  MAX_STOPS,
  MAX_TITLE,
  MIN_STOPS,
  planRoute,
  routeInput,
  STOP_COUNT_MESSAGE,
  updateRoute,
  type Route,
  type Stop,
} from '@car-meet-map/contract/routes';
import { yupResolver } from '@hookform/resolvers/yup';
import { keepPreviousData } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { WriteFailure } from '../../session/feedback';
import { useRead, useServerConfig } from '../../session/queries';
import { describeError, useWrite } from '../../session/writes';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { ChipChoice } from '../../ui/ChipChoice';
import { Field, submitter } from '../../ui/Field';
import { AlertIcon, PinIcon, UndoIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { ErrorText, Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { PlaceSearch } from '../places/PlaceSearch';
import { useZoneWarning } from '../privacy/zone-warning';
import { useDraftStops } from './draft-stops';
import { PlanSummary, useChartPointer } from './PlanSummary';
import { RouteMap } from './RouteMap';
import { StopList } from './StopList';
import { StopTools } from './StopTools';
import { WithRoute } from './WithRoute';

const details = routeInput.pick(['title', 'visibility', 'avoid_motorways']);

export function BuilderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? <Builder /> : <WithRoute>{(route) => <Builder route={route} />}</WithRoute>;
}

function Builder({ route }: { route?: Route }): ReactNode {
  const { stops, set, create, undo } = useDraftStops(route?.stops ?? []);
  // Friends only until chosen otherwise: a route often starts at home.
  const { title = '', visibility = 'friends', avoid_motorways = false } = route ?? {};
  const form = useForm({
    resolver: yupResolver(details),
    defaultValues: { title, visibility, avoid_motorways },
  });
  const audience = useController({ control: form.control, name: 'visibility' }).field;
  const motorways = useController({ control: form.control, name: 'avoid_motorways' }).field;

  const [centre, setCentre] = useState<LatLng>(useServerConfig().map.home);
  const [movingKey, setMovingKey] = useState<string>();
  const [refits, setRefits] = useState(0);
  const [refusedAt, setRefusedAt] = useState<number>();
  const [savedId, setSavedId] = useState<string>();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const moving = stops.findIndex(({ key }) => key === movingKey);

  // Each course is a query of its own, so a slow reply can never replace a newer one.
  const course = {
    stops: stops.map(({ lat, lng, heading }) => ({ lat, lng, heading })),
    avoid_motorways: motorways.value,
  };
  const plannable = stops.length >= MIN_STOPS;
  const planning = useRead(
    planRoute,
    { body: course },
    { enabled: plannable, staleTime: Infinity, placeholderData: keepPreviousData },
  );
  const plan = plannable ? planning.data : undefined;
  // A stop that was searched for is fitted at once, and again with the path that leads to it.
  const [pathRefits, setPathRefits] = useState(0);
  if (!planning.isFetching && pathRefits !== refits) setPathRefits(refits);
  const pointer = useChartPointer(plan?.path);

  const options = {
    form,
    refreshes: [listRoutes, getRoute],
    onDone: ({ id }: Route): void => setSavedId(id),
  };
  const [creating, updating] = [useWrite(createRoute, options), useWrite(updateRoute, options)];
  const { busy, failure } = route ? updating : creating;
  const zoneWarning = useZoneWarning('route');
  const submit = submitter(form, (chosen) => {
    if (!plannable) return setRefusedAt(stops.length);
    const body = { ...chosen, stops };
    zoneWarning.check(stops, () => {
      if (route) updating.send({ params: { routeId: route.id }, body });
      else creating.send({ body });
    });
  });

  function save(): void {
    setRefusedAt(plannable ? undefined : stops.length);
    if (plannable && !form.getValues('title').trim()) scroller.current?.scrollToEnd();
    submit();
  }

  function place(stop: Stop): void {
    setMovingKey(undefined);
    if (moving !== -1) set(stops.map((old, index) => (index === moving ? create(stop) : old)));
    else if (stops.length < MAX_STOPS) set([...stops, create(stop)]);
    else setRefusedAt(stops.length);
  }

  return (
    <Screen
      list
      onBack={goBack}
      action={undo && <IconButton icon={UndoIcon} label="Undo" onPress={undo} />}
      hero={
        <RouteMap
          stops={stops}
          path={plan?.path ?? (undo ? undefined : route?.path)}
          dot={pointer.place}
          highlighted={moving}
          fitKey={`${refits} ${pathRefits}`}
          onViewportChange={setCentre}
          onStopPress={(index) => setMovingKey(index === moving ? undefined : stops[index]?.key)}
          onMapPress={place}
        />
      }
      footer={
        <>
          {refusedAt === stops.length && <ErrorText>{STOP_COUNT_MESSAGE}</ErrorText>}
          <WriteFailure failure={failure} />
          <Button kind="primary" label="Save route" busy={busy} onPress={save} />
        </>
      }
    >
      <Animated.ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 14, padding: GUTTER, paddingTop: 12 }}
      >
        {moving !== -1 && (
          <Banner
            icon={PinIcon}
            title={`Moving stop ${moving + 1}`}
            body="Tap the map or search."
            action={{ label: 'Cancel', onPress: () => setMovingKey(undefined) }}
          />
        )}
        <PlaceSearch
          label="Search for a stop"
          near={centre}
          onChoose={(found) => (place(found), setRefits(refits + 1))}
        />
        {!plannable && (
          <Text tone="quiet">{`Tap the map to add your ${stops.length === 0 ? 'first' : 'next'} stop.`}</Text>
        )}
        {plannable && planning.error && (
          <Banner
            icon={AlertIcon}
            title={describeError(planning.error)}
            body="You can still save it, and plan it later."
            action={{ label: 'Plan again', onPress: () => void planning.refetch() }}
          />
        )}
        {plan && (
          <Column
            aria-busy={planning.isPlaceholderData}
            style={planning.isPlaceholderData && { opacity: 0.5 }}
          >
            <PlanSummary plan={plan} pointer={pointer} />
          </Column>
        )}
        {stops.length > 0 && (
          <StopList
            stops={stops}
            scroller={scroller}
            onChange={set}
            onMoveOnMap={(index) => setMovingKey(stops[index]?.key)}
          />
        )}
        <StopTools
          stops={stops}
          avoidMotorways={motorways.value ?? false}
          onAvoidMotorways={motorways.onChange}
          onAdd={place}
          onImport={(imported) => {
            set(imported.stops.map(create));
            setRefits(refits + 1);
            // The stops were chosen for the roads that are taken without this preference.
            motorways.onChange(false);
            if (imported.title && !form.getValues('title')) form.setValue('title', imported.title);
          }}
        />
        <Field control={form.control} name="title" label="Title" limit={MAX_TITLE} />
        <Column gap={4}>
          <Text variant="label" tone="quiet">
            Who can see it
          </Text>
          <ChipChoice
            label="Who can see it"
            options={[
              ['friends', 'Friends only'],
              ['public', 'Public'],
            ]}
            value={audience.value}
            onChange={audience.onChange}
          />
        </Column>
      </Animated.ScrollView>
      {zoneWarning.dialog}
      <LeaveGuard
        unsaved={undo !== undefined || form.formState.isDirty}
        finished={savedId !== undefined}
        onFinished={route ? goBack : () => router.replace(`/r/${savedId}`)}
      />
    </Screen>
  );
}
