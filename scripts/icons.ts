// Draws the app's icons from assets/mark.svg.
import sharp from 'sharp';

import { LIGHT } from '../src/theme/tokens';

async function draw(name: string, size: number, markShare: number, background: string): Promise<void> {
  const mark = await sharp('assets/mark.svg', { density: 900 })
    .resize(Math.round(size * markShare))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(`assets/${name}.png`);
}

void Promise.all([
  draw('icon', 1024, 0.9, LIGHT.primary),
  // Android crops an adaptive icon to its middle two thirds.
  draw('adaptive-icon', 1024, 0.62, 'transparent'),
  draw('favicon', 64, 1, LIGHT.primary),
]);
