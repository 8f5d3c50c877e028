import { glidePosition, Pins } from '@car-meet-map/client/pins';
import { boundsOf, fromPosition } from '@car-meet-map/contract/paths';
import type { Pin } from '@car-meet-map/contract/presence';
import { SECOND } from '@car-meet-map/contract/time';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { keepAwake } from '../../platform/keep-awake';
import { MapView } from '../../platform/map/MapView';
import type { MapHandle, Marker } from '../../platform/map/types';
import { useMapStyle } from '../../session/map-style';
import { IconButton } from '../../ui/Button';
import { BackIcon, LocateIcon } from '../../ui/icons';
import { Column, Row, WhileDriving } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { GUTTER, PANEL_WIDTH, themedStyles, useIsWide } from '../../ui/theme';
import { usePinArt, type PinArt } from '../map/pin-art';
import { usePresence } from '../presence/presence-context';
import type { Navigation } from './navigation';
import { TurnBanner } from './TurnBanner';

const DRIVING_ZOOM = 15;
const PANEL_CORNER = 20;
const FRAME_MS = 80;
/** Puts my car low on the map, so that most of it shows the road ahead. */
const LOOK_AHEAD_SHARE = 0.36;

interface Props {
  navigation: Navigation;
  /** Asked for every frame. They are drawn under my own. */
  markersAt?(now: number, art: PinArt): Marker[];
  /** Beside the back button. */
  actions?: ReactNode;
  /** The panel under the map. */
  children: ReactNode;
  /** Stays in reach when the panel scrolls. */
  footer: ReactNode;
}

/** A heading-up map with the next turn over it. It keeps the screen awake. */
export function GuidanceView(props: Props): ReactNode {
  const { navigation, markersAt, actions, children, footer } = props;
  const wide = useIsWide();
  const [styles, insets, presence, art] = [
    useStyles(),
    useSafeAreaInsets(),
    usePresence(),
    usePinArt(),
  ];
  const { course } = navigation;
  const focused = useIsFocused();
  const map = useRef<MapHandle>(null);
  const [markers] = useState(() => createStore<Marker[]>(() => []));
  const [own] = useState(() => new Pins());
  const [ready, setReady] = useState(false);
  const [height, setHeight] = useState(0);
  const [following, setFollowing] = useState(true);
  const detour = useStore(navigation.guidance, (guidance) => guidance?.detour?.path);

  useEffect(() => void presence.locate(), [presence]);
  useEffect(() => (focused ? keepAwake() : undefined), [focused]);

  const draw = useEffectEvent(() => {
    const now = Date.now();
    const { fix, sharing } = presence.state.getState();
    const last = own.byUser.get('me')?.pin;
    if (fix && (fix.lat !== last?.lat || fix.lng !== last.lng)) {
      own.apply({ event: 'UPDATE', new: { user_id: 'me', ...fix } as Pin }, now);
    }
    const stops = course.stopsM.map((atM, index) => ({
      ...course.placeAt(atM),
      id: `stop ${index}`,
      drawing: art.stop(index + 2, false),
    }));
    const me = Array.from(own.byUser.values(), (gliding) => ({
      ...glidePosition(gliding, now),
      id: 'me',
      drawing: art.me(sharing === 'live'),
    }));
    const next = [...stops, ...(markersAt?.(now, art) ?? []), ...me];
    if (!looksTheSame(next, markers.getState())) markers.setState(next, true);
  });
  useEffect(() => {
    const timer = focused ? setInterval(() => draw(), FRAME_MS) : undefined;
    return () => clearInterval(timer);
  }, [focused]);

  useEffect(() => {
    if (!ready || !following) return undefined;
    let lastView = '';
    function follow(): void {
      const [{ fix }, guidance] = [presence.state.getState(), navigation.guidance.getState()];
      if (!fix || !guidance) return;
      const camera = { lat: fix.lat, lng: fix.lng, zoom: DRIVING_ZOOM, bearing: guidance.bearing };
      const view = JSON.stringify(camera);
      if (view !== lastView)
        map.current?.follow(camera, height * LOOK_AHEAD_SHARE, lastView ? SECOND : 0);
      lastView = view;
    }
    if (navigation.guidance.getState()) follow();
    else map.current?.fit(boundsOf(course.path.coordinates.map(fromPosition)));
    return navigation.guidance.subscribe(follow);
  }, [ready, following, height, navigation, presence, course]);

  return (
    <WhileDriving value>
      <View style={[styles.screen, wide && styles.sideBySide]}>
        <View
          style={styles.map}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <MapView
            ref={map}
            styleUrl={useMapStyle().url}
            initialCamera={{ ...course.placeAt(0), zoom: DRIVING_ZOOM }}
            markers={markers}
            path={course.path}
            detour={detour}
            insetBottom={wide ? 4 : PANEL_CORNER + 4}
            onViewportChange={() => setReady(true)}
            onGesture={() => setFollowing(false)}
          />
          <Column gap={8} style={[styles.overlay, { top: insets.top + 10 }]}>
            <TurnBanner navigation={navigation} />
            <Row gap={8} style={styles.seeThrough}>
              <IconButton label="Back" icon={BackIcon} onPress={goBack} />
              <View style={styles.spacer} />
              {!following && (
                <IconButton
                  label="Follow me"
                  icon={LocateIcon}
                  onPress={() => setFollowing(true)}
                />
              )}
              {actions}
            </Row>
          </Column>
        </View>
        <Column
          gap={10}
          style={[
            wide ? styles.side : styles.panel,
            { paddingBottom: insets.bottom + 12 },
            wide && { paddingTop: insets.top + 10 },
          ]}
        >
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          <Column gap={8} style={styles.footer}>
            {footer}
          </Column>
        </Column>
      </View>
    </WhileDriving>
  );
}

/** A map that is not redrawn while nothing moves spares the battery. */
function looksTheSame(a: Marker[], b: Marker[]): boolean {
  return (
    a.length === b.length &&
    a.every(({ lat, lng, drawing }, index) => {
      const other = b[index];
      return lat === other?.lat && lng === other.lng && drawing === other.drawing;
    })
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.surface },
  map: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', left: 10, right: 10, maxWidth: 520, pointerEvents: 'box-none' },
  seeThrough: { pointerEvents: 'box-none' },
  spacer: { flex: 1, pointerEvents: 'none' },
  sideBySide: { flexDirection: 'row-reverse' },
  panel: {
    maxHeight: '60%',
    marginTop: -PANEL_CORNER,
    paddingTop: 4,
    borderTopLeftRadius: PANEL_CORNER,
    borderTopRightRadius: PANEL_CORNER,
    backgroundColor: theme.surface,
  },
  side: { width: PANEL_WIDTH },
  content: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 10 },
  footer: { paddingHorizontal: GUTTER },
}));
