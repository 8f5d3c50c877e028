import type { Browser, BrowserContextOptions } from '@playwright/test';
import readQr from 'jsqr';
import sharp from 'sharp';

/** One driver's device: a browser of its own, already signed in if given a token. */
export async function openPhone(
  browser: Browser,
  baseURL,
  { token, at, path = '/app/', ...options },
) {
  const context = await browser.newContext({
    baseURL,
    // Installing it copies the whole app, which only the offline tests need.
    serviceWorkers: 'block',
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
      .evaluate(({ map, markerCanvas }) => {
        if (!map?.getLayer('route-path')) return [];
        const { left, top } = map.getContainer().getBoundingClientRect();
        return markerCanvas.drawn.map(({ marker: { id, lat, lng, drawing } }) => {
          const { x, y } = map.project([lng, lat]);
          return { id, image: drawing.key, lat, lng, x: left + x, y: top + y };
        });
      });

  const markerIds = async () => [...new Set((await markers()).map(({ id }) => id))];
  const button = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const field = (name) => page.getByRole('textbox', { name, exact: true });

  return {
    page,
    context,
    errors,
    markers,
    pinIds: async () => (await markerIds()).filter((id) => !/^(me$|meet )/.test(id)),
    meetIds: async () => (await markerIds()).flatMap((id) => /^meet (.*)/.exec(id)?.[1] ?? []),
    button,
    field,
    text: (words) => page.getByText(words).filter({ visible: true }),
    tab: (name) => page.getByRole('tab', { name }).click(),
    driveTo: (place) => context.setGeolocation(coordinates(place)),

    /** From the sign-in screen through onboarding, skipping what is optional. */
    async signUp(server, username) {
      const email = `${username}@example.com`;
      await field('Email').fill(email);
      await button('Email me a code').click();
      await field('Code').waitFor();
      await field('Code').fill(server.codeFor(email));
      await button('Sign in').click();
      await field('Username').fill(username);
      for (const step of ['Continue', 'Skip for now', 'Not now']) await button(step).click();
    },

    /** The link that a camera would read off the screen. */
    async scanQr() {
      const code = await page
        .getByRole('img', { name: 'QR code' })
        .screenshot({ animations: 'disabled' });
      const pixels = sharp(code).ensureAlpha().raw();
      const { data, info } = await pixels.toBuffer({ resolveWithObject: true });
      return readQr(new Uint8ClampedArray(data), info.width, info.height).data;
    },

    async tapMarker(wanted) {
      await page.waitForFunction(() => !document.querySelector('[data-testid=map]').map.isMoving());
      const { x, y } = (await markers()).find(({ id }) => id.startsWith(wanted));
      // A little above its place, where both a pin and a meet's post are.
      await page.mouse.click(x, y - 8);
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
