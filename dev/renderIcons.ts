// Draws apps/mobile/assets/*.png from logo.svg. Run `npx tsx dev/renderIcons.ts` after changing the logo or a color.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { ACCENTS, COLORS } from '@/lib/theme/tokens';

import { findChromium } from './findChromium';

const ASSET_DIRECTORY = path.join(__dirname, '../apps/mobile/assets');

interface Image {
  name: string;
  sizePx: number;
  /** The logo's width as a share of the image's. */
  logoScale: number;
  color: string;
  /** Transparent when absent. */
  backgroundColor?: string;
}

const WHITE = COLORS.light.onHeader;

const IMAGES: Image[] = [
  { name: 'icon', sizePx: 1024, logoScale: 0.68, color: WHITE, backgroundColor: ACCENTS.light.brand.header },
  // A launcher's mask may cut everything outside the central 61%.
  { name: 'adaptive-icon', sizePx: 1024, logoScale: 0.48, color: WHITE },
  // Android uses only the alpha channel.
  { name: 'notification-icon', sizePx: 96, logoScale: 1, color: WHITE },
  { name: 'splash-light', sizePx: 512, logoScale: 1, color: ACCENTS.light.brand.accent },
  { name: 'splash-dark', sizePx: 512, logoScale: 1, color: ACCENTS.dark.brand.accent },
];

async function renderImages(): Promise<void> {
  const logo = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, sizePx, logoScale, color, backgroundColor } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`
      <style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${backgroundColor ?? 'none'} }
        svg { width: ${logoScale * sizePx}px; color: ${color} }
      </style>${logo}`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, `${name}.png`), omitBackground: !backgroundColor });
  }
  await browser.close();
}

void renderImages();
