import type { Browser, BrowserContextOptions } from '@playwright/test';

/** One driver's device: a browser of its own, already signed in if given a token. */
export async function openPhone(
  browser: Browser,
  baseURL,
  { token, at, path = '/app/', ...options },
) {
  const context = await browser.newContext({
    baseURL,
    ...(at && { permissions: ['geolocation'], geolocation: coordinates(at) }),
    storageState: {
      cookies: [],
      origins: [{ origin: baseURL, localStorage: token ? [{ name: 'token', value: token }] : [] }],
    },
    ...(options as BrowserContextOptions),
  });
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (line) => {
    if (line.text().includes('Content Security Policy')) errors.push(line.text());
  });
  await page.goto(path);

  /** What the map really draws: each marker's id, picture, and place on the screen. */
  const markers = () =>
    page
      .getByTestId('map')
      .filter({ visible: true })
      .last()
      .evaluate(({ map }) => {
        if (!map?.getLayer('markers')) return [];
        const { left, top } = map.getContainer().getBoundingClientRect();
        return map
          .queryRenderedFeatures({ layers: ['markers'] })
          .map(({ properties, geometry }) => {
            const [{ x, y }, [lng, lat]] = [
              map.project(geometry.coordinates),
              geometry.coordinates,
            ];
            return { ...properties, lat, lng, x: left + x, y: top + y };
          });
      });

  return {
    page,
    context,
    errors,
    markers,
    pinIds: async () =>
      [...new Set((await markers()).map(({ id }) => id))].filter((id) => id !== 'me'),
    button: (name) => page.getByRole('button', { name, exact: typeof name === 'string' }),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    text: (words) => page.getByText(words).filter({ visible: true }),
    tab: (name) => page.getByRole('tab', { name }).click(),
    driveTo: (place) => context.setGeolocation(coordinates(place)),

    async tapMarker(wanted) {
      await page.waitForFunction(() => !document.querySelector('[data-testid=map]').map.isMoving());
      const { x, y } = (await markers()).find(({ id }) => id.startsWith(wanted));
      await page.mouse.click(x, y);
    },

    setForeground: (inFront) =>
      page.evaluate(
        (state) => {
          Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        inFront ? 'visible' : 'hidden',
      ),
  };
}

function coordinates({ lat, lng }) {
  return { latitude: lat, longitude: lng, accuracy: 8 };
}
