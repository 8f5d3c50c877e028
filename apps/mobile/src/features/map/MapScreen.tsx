import type { LatLng } from '@car-meet-map/contract/geometry';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useBackButton } from '../../platform/back-button';
import { MapView } from '../../platform/map/MapView';
import { useMapStyle } from '../../session/map-style';
import { useServerConfig } from '../../session/queries';
import { IconButton } from '../../ui/Button';
import { countOf } from '../../ui/format';
import { CloseIcon, ListIcon, LocateIcon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { SearchField, useSearch } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { GUTTER, PANEL_WIDTH, themedStyles, useIsWide } from '../../ui/theme';
import { LiveBar } from '../presence/LiveBar';
import { usePresence } from '../presence/presence-context';
import { ProfileButton } from '../profile/ProfileButton';
import { useMapCamera } from './camera';
import { DriverList } from './DriverList';
import { DriverSheet } from './DriverSheet';
import { InView } from './InView';
import { useLiveMap, useMapChoice } from './live-map-context';
import { MapNotices } from './MapNotices';
import { MapSearchResults } from './MapSearchResults';
import { MEET_MARKER, useMeetMarkers } from './meets-in-view';
import { usePinArt } from './pin-art';
import { TopShade } from './TopShade';
import { TypeChips } from './TypeChips';

const BAR_HEIGHT = 56;
const CONTROLS_WIDTH = 460;

/** From here on a crowd opens as a list, since zooming in will not part cars in one car park. */
const LIST_FROM_ZOOM = 16;

export function MapScreen({ visible = true }: { visible?: boolean }): ReactNode {
  const [mapStyle, { demo, map }] = [useMapStyle(), useServerConfig()];
  const [liveMap, presence] = [useLiveMap(), usePresence()];
  const { ref, initial, showMe, showPlace, zoomIn } = useMapCamera();
  const [styles, wide, insets] = [useStyles(), useIsWide(), useSafeAreaInsets()];
  const selectedId = useMapChoice((choices) => choices.selectedId);
  const [list, setList] = useState<{ only?: string[] }>();
  // Large text makes the bar taller.
  const [barHeight, setBarHeight] = useState(BAR_HEIGHT);
  const search = useSearch();

  useMeetMarkers(visible);
  const art = usePinArt();
  useEffect(() => (visible ? liveMap.run(art) : undefined), [visible, liveMap, art]);

  function closeSheets(): void {
    liveMap.choices.setState({ selectedId: undefined, found: undefined });
    setList(undefined);
  }

  // Not while another screen is in front, whose own way back comes first.
  const closeTopmost = search.q ? search.clear : (selectedId || list) && closeSheets;
  useBackButton((visible && closeTopmost) || undefined);

  function openMarker(id: string): void {
    if (id.startsWith(MEET_MARKER)) return router.push(`/m/${id.slice(MEET_MARKER.length)}`);
    const crowd = liveMap.crowd(id);
    if (!crowd) return;
    closeSheets();
    const zoom = liveMap.choices.getState().viewport?.zoom ?? 0;
    if (crowd.userIds[0] === id) liveMap.select(id);
    else if (zoom >= LIST_FROM_ZOOM) setList({ only: crowd.userIds });
    else zoomIn(crowd, 2);
  }

  function pressMap(place: LatLng): void {
    if (selectedId || list || liveMap.choices.getState().found) closeSheets();
    else if (presence.state.getState().droppedPin) presence.dropPin(place);
  }

  function dropPinInDemoCity(): void {
    presence.dropPin(map.home);
    showMe();
  }

  async function goLive(): Promise<void> {
    if (await presence.locate()) showMe();
    else if (demo) dropPinInDemoCity();
    else return;
    presence.goLive();
  }

  return (
    <View style={styles.screen}>
      <MapView
        ref={ref}
        styleUrl={mapStyle.url}
        initialCamera={initial}
        markers={liveMap.markers}
        insetBottom={barHeight + GUTTER + 4}
        onViewportChange={(viewport) => liveMap.choices.setState({ viewport })}
        onMarkerPress={openMarker}
        onMapPress={pressMap}
      />
      {!wide && <TopShade height={insets.top + 170} />}
      <View style={[styles.overlay, { top: insets.top + 12 }]}>
        <Row gap={10} style={styles.header}>
          <Column grow>
            <SearchField label="Drivers, meets, places" search={search} />
          </Column>
          {!wide && <ProfileButton />}
        </Row>
        {search.q === '' ? (
          <>
            <TypeChips />
            <Column gap={6} style={styles.notices}>
              <MapNotices onDropPin={dropPinInDemoCity} />
            </Column>
          </>
        ) : (
          <View style={{ maxWidth: CONTROLS_WIDTH }}>
            <MapSearchResults q={search.q} onShow={showPlace} onChosen={search.clear} />
          </View>
        )}
      </View>
      {!wide && <ListButton onPress={() => (liveMap.select(undefined), setList({}))} />}
      <Row
        gap={10}
        style={styles.controls}
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
      >
        <LiveBar onGoLive={() => void goLive()} />
        <IconButton
          icon={LocateIcon}
          label="Show where I am"
          style={[styles.floating, styles.locate]}
          onPress={() => void presence.locate().then(showMe)}
        />
      </Row>
      <View style={[styles.sheets, wide && styles.sideSheets]}>
        {selectedId && <DriverSheet key={selectedId} userId={selectedId} onClose={closeSheets} />}
        {list && !selectedId && (
          <Sheet label="Drivers" onClose={closeSheets}>
            <Row style={styles.spread}>
              <Text variant="heading">{list.only ? 'On this spot' : 'In view'}</Text>
              <IconButton plain icon={CloseIcon} label="Close" onPress={closeSheets} />
            </Row>
            {list.only ? <DriverList only={list.only} /> : <InView />}
          </Sheet>
        )}
      </View>
    </View>
  );
}

function ListButton({ onPress }: { onPress(): void }): ReactNode {
  const styles = useStyles();
  const drivers = countOf(
    useStore(useLiveMap().drivers, (pins) => pins.length),
    'driver',
  );
  return (
    <IconButton
      icon={ListIcon}
      label={`${drivers} in view`}
      style={[styles.floating, styles.locate, styles.list]}
      onPress={onPress}
    />
  );
}

// Touches between the controls must reach the map.
const SEE_THROUGH = { pointerEvents: 'box-none' } as const;
const FULL_WIDTH = { ...SEE_THROUGH, position: 'absolute', left: 0, right: 0 } as const;

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, overflow: 'hidden' },
  overlay: { ...FULL_WIDTH, gap: 6 },
  header: { ...SEE_THROUGH, maxWidth: CONTROLS_WIDTH, paddingHorizontal: GUTTER },
  notices: { ...SEE_THROUGH, maxWidth: CONTROLS_WIDTH, paddingHorizontal: GUTTER },
  controls: {
    ...FULL_WIDTH,
    alignItems: 'flex-end',
    bottom: GUTTER,
    maxWidth: CONTROLS_WIDTH,
    paddingHorizontal: GUTTER,
  },
  floating: { borderWidth: 1, borderColor: theme.line, backgroundColor: theme.surface },
  locate: { width: BAR_HEIGHT, height: BAR_HEIGHT },
  list: { position: 'absolute', right: GUTTER, bottom: GUTTER + BAR_HEIGHT + 10 },
  sheets: { ...FULL_WIDTH, top: 0, bottom: 0 },
  sideSheets: { left: 'auto', right: GUTTER, width: PANEL_WIDTH },
  spread: { justifyContent: 'space-between' },
}));
