import { chromium } from '@playwright/test';

import { chromiumPath } from './chromium';
import { fromRoot } from './expo';
import { SEAL_PATH, SEAL_VIEW_BOX } from '../src/design/seal';
import { DARK, LIGHT } from '../src/design/tokens';

interface Picture {
  pixels: number;
  sealPercent: number;
  ink: string;
  ground?: string;
  cornerPercent?: number;
}

const accent = LIGHT.tones.accent.fill;

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, sealPercent: 74, ink: LIGHT.onFill, ground: accent },
  // A launcher may crop all but the middle 66 of 108 parts.
  'adaptive-icon': { pixels: 1024, sealPercent: 52, ink: LIGHT.onFill },
  splash: { pixels: 512, sealPercent: 100, ink: accent },
  'splash-dark': { pixels: 512, sealPercent: 100, ink: DARK.tones.accent.fill },
  favicon: { pixels: 96, sealPercent: 88, ink: LIGHT.onFill, ground: accent, cornerPercent: 22 },
};

const pageOf = ({ sealPercent, ink, ground = 'none', cornerPercent = 0 }: Picture) => `
  <body style="margin: 0">
    <div style="height: 100vh; display: grid; place-items: center; background: ${ground}; border-radius: ${cornerPercent}%">
      <svg width="${sealPercent}%" viewBox="${SEAL_VIEW_BOX}">
        <path d="${SEAL_PATH}" fill-rule="evenodd" fill="${ink}" />
      </svg>
    </div>
  </body>`;

async function drawIcons() {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage();
  for (const [name, picture] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
    await page.setContent(pageOf(picture));
    await page.screenshot({ path: fromRoot(`assets/${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
