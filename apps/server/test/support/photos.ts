import sharp from 'sharp';

export function canvas(width = 64, height = 48, background = '#c00000') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function photo(...size: Parameters<typeof canvas>) {
  return canvas(...size)
    .jpeg()
    .toBuffer();
}
