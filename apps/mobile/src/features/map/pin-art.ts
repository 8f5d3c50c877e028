import type { PinCard } from '@car-meet-map/contract/presence';
import { useMemo } from 'react';
import type { Drawing, Shape } from '../../platform/map/types';
import { useAccount } from '../../session/account';
import { initialsOf } from '../../ui/Avatar';
import { FONTS, ringColor, useTheme, type Theme } from '../../ui/theme';

const MAX_KEPT = 1000;
const FLAG_HEIGHT = 54;

const disc = (size: number, fill: string, opacity?: number): Shape => ({
  kind: 'pill',
  width: size,
  height: size,
  fill,
  opacity,
});
const words = (text: string, size: number, fill: string, y = 0): Shape => ({
  kind: 'text',
  font: FONTS.display,
  text,
  size,
  fill,
  y,
});

/** The markers' pictures. Each is made once, so the map can tell that it has not changed. */
export class PinArt {
  readonly #theme: Theme;
  readonly #resolveUrl: (path: string) => string;
  readonly #made = new Map<string, Drawing>();

  constructor(theme: Theme, resolveUrl: (path: string) => string) {
    this.#theme = theme;
    this.#resolveUrl = resolveUrl;
  }

  driver({ username, photo_url, vehicle_type: type }: PinCard, selected: boolean): Drawing {
    const theme = this.#theme;
    const size = selected ? 56 : 42;
    const initials = initialsOf(username);
    return this.#once(`${initials} ${type} ${size} ${photo_url}`, size + 16, () => {
      const color = ringColor(theme, type);
      const shapes = [
        disc(size, color),
        disc(size - 5, theme.raised),
        words(initials, size * 0.4, theme.text, -1),
      ];
      if (photo_url)
        shapes.push({ kind: 'photo', url: this.#resolveUrl(photo_url), size: size - 5 });
      // The badge names the type, so that colour is never the only cue.
      if (type) {
        const y = size / 2 - 1;
        shapes.push({ kind: 'pill', width: 11 + type.length * 4.8, height: 14, fill: color, y });
        shapes.push(words(type.toUpperCase(), 10.5, theme.background, y));
      }
      return shapes;
    });
  }

  crowd(count: number): Drawing {
    const { text, background } = this.#theme;
    const label = count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
    const size = 34 + 4 * label.length;
    return this.#once(`crowd ${label}`, size + 10, () => [
      disc(size + 10, text, 0.16),
      disc(size, text),
      words(label, 19, background),
    ]);
  }

  stop(number: number, highlighted: boolean): Drawing {
    const { text, background, accent, onAccent } = this.#theme;
    const [fill, ink] = highlighted ? [accent, onAccent] : [text, background];
    return this.#once(`stop ${number} ${highlighted}`, 32, () => [
      disc(32, background),
      disc(28, fill),
      words(String(number), 17, ink),
    ]);
  }

  /** A label, such as a meet's time, on a post: drivers gather at its foot without hiding it. */
  flag(label: string, live = false): Drawing {
    const { accent, onAccent, background } = this.#theme;
    const [fill, ink] = live ? [this.#theme.live, background] : [accent, onAccent];
    const width = 44 + label.length * 7;
    const [pole, y] = [14 - width / 2, -10];
    const bar = (
      length: number,
      height: number,
      color: string,
      at: { x?: number; y: number },
    ): Shape => ({ kind: 'pill', width: length, height, fill: color, ...at });
    const draw = (): Shape[] => [
      bar(width + 4, 34, background, { y }),
      bar(3, 24, fill, { y: 13 }),
      bar(7, 7, fill, { y: 23 }),
      bar(width, 30, fill, { y }),
      bar(2, 15, ink, { x: pole, y }),
      ...[5.5, 3.5, 1.5].map((rise) => bar(10, 3, ink, { x: pole + 5, y: y - rise })),
      { ...words(label, 17, ink, y), x: 9 },
    ];
    return this.#once(`flag ${label} ${live}`, width + 4, draw, FLAG_HEIGHT);
  }

  me(live: boolean): Drawing {
    const color = live ? this.#theme.live : this.#theme.me;
    return this.#once(`me ${live}`, 46, () => [
      disc(46, color, 0.22),
      disc(22, '#FFFFFF'),
      disc(16, color),
    ]);
  }

  #once(name: string, size: number, draw: () => Shape[], height?: number): Drawing {
    if (this.#made.size > MAX_KEPT) this.#made.clear();
    const drawing = this.#made.get(name) ?? {
      key: `${this.#theme.name} ${name}`,
      size,
      height,
      shapes: draw(),
    };
    this.#made.set(name, drawing);
    return drawing;
  }
}

export function usePinArt(): PinArt {
  const [theme, { api }] = [useTheme(), useAccount()];
  return useMemo(() => new PinArt(theme, (path) => api.url(path)), [theme, api]);
}
