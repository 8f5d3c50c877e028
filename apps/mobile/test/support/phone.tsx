import { globSync } from 'node:fs';
import { resolve } from 'node:path';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { keepToken, useToken } from '../../src/session/sign-in';

configure({ asyncUtilTimeout: 20_000 });

// The router would load each screen as it renders. With an empty transform cache that outlasts a
// wait, and an import that throws looks like a screen that never appears.
for (const file of globSync('src/app/**/*.tsx')) require(resolve(file));

const native = (type) => screen.container.queryAll((node) => node.type === type);

/** Starts the whole app, with a GPS receiver and an app state that the test controls. */
export async function launchApp({ token, permission = 'granted', url = '/' } = {}) {
  const receivers = new Set();
  const stateListeners = new Set();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: permission });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: permission });
  Location.watchPositionAsync.mockImplementation(async (_, onFix, onError) => {
    const receiver = { onFix, onError };
    receivers.add(receiver);
    return { remove: () => receivers.delete(receiver) };
  });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((event, listener) => {
    if (event === 'change') stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  });

  if (token) await keepToken(token);
  else useToken.setState(null, true);
  const rendering = renderRouter('./src/app', { initialUrl: url });
  // At once: it turns fake timers on, and a timer that the app set meanwhile would never fire.
  jest.useRealTimers();
  await rendering;

  return {
    receivers,
    press: async (name) => fireEvent.press(await screen.findByRole('button', { name })),
    type: async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text),
    setAppState: (state) => act(() => [...stateListeners].forEach((listener) => listener(state))),

    gps: ({ lat, lng }) =>
      act(() => {
        const coords = { latitude: lat, longitude: lng, heading: -1, accuracy: 8 };
        for (const { onFix } of receivers) onFix({ coords, timestamp: Date.now() });
      }),

    /** Does what the native map does once it is on screen: takes a size, and reports its view. */
    async showMap([west, south, east, north]) {
      const layout = { nativeEvent: { layout: { width: 390, height: 780 } } };
      await fireEvent(await screen.findByTestId('map'), 'layout', layout);
      const properties = {
        zoom: 13,
        center: [(west + east) / 2, (south + north) / 2],
        bounds: { sw: [west, south], ne: [east, north] },
      };
      await fireEvent(native('RNMBXMapView')[0], 'mapIdle', { properties });
    },

    markers: () => JSON.parse(native('RNMBXShapeSource').at(-1).props.shape).features,
    path: () => JSON.parse(native('RNMBXShapeSource')[0].props.shape).features[0]?.geometry,
    tapMap: ({ lat, lng }) =>
      fireEvent(native('RNMBXMapView')[0], 'press', {
        nativeEvent: { payload: { geometry: { coordinates: [lng, lat] } } },
      }),
    imageNames: () => native('RNMBXImage').map(({ props }) => props.name),
    tapMarker: (feature) =>
      fireEvent(native('RNMBXShapeSource').at(-1), 'mapboxShapeSourcePress', {
        nativeEvent: { payload: { features: [feature], coordinates: {}, point: {} } },
      }),
  };
}
