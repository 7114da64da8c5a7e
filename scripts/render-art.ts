// Renders the PNG files in assets/ from SVG: npx tsx scripts/render-art.ts
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { GRADIENTS, PALETTES } from '@/constants/palette';
import { flameSvg } from '@/widget/flame';
import { launchOptions } from './web/chromium';

const MARK = readFileSync('assets/art/mark.svg', 'utf8');
const WHITE_MARK = MARK.replace(PALETTES.light.heroButton, 'white');
const NUNITO = 'node_modules/@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf';

function place(svg: string, x: number, y: number, size: number): string {
  return `<svg x="${x}" y="${y}" width="${size}" height="${size}">${svg}</svg>`;
}

/** Sizes are hundredths of the picture's width. */
function centred(svg: string, size: number): string {
  return place(svg, 50 - size / 2, 50 - size / 2, size);
}

function ground(radius: number): string {
  const [from, to] = GRADIENTS.hero;
  return `<linearGradient id="ground" x2="1" y2="1">
      <stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${radius}" fill="url(#ground)"/>`;
}

function widgetPreview(): string {
  const { peach, ink, quietInk } = PALETTES.light;
  return `<style>
      @font-face { font-family: Nunito; src: url(data:font/ttf;base64,${readFileSync(NUNITO, 'base64')}) }
      text { font-family: Nunito }
    </style>
    <rect width="100" height="50" rx="13" fill="${peach}"/>
    ${place(flameSvg(PALETTES.light), 14, 13, 24)}
    <text x="43" y="25" font-size="14" fill="${ink}">7 dni</text>
    <text x="43" y="37" font-size="9" fill="${quietInk}">Poziom 3</text>`;
}

/** Android crops an adaptive icon to a circle of 61% of its width, and the splash icon to a circle too. */
const PICTURES: Record<string, { width: number; height?: number; svg: string }> = {
  icon: { width: 1024, svg: ground(0) + centred(MARK, 68) },
  'adaptive-icon': { width: 1024, svg: centred(MARK, 48) },
  'monochrome-icon': { width: 1024, svg: centred(WHITE_MARK, 48) },
  splash: { width: 512, svg: ground(24) + centred(MARK, 68) },
  favicon: { width: 96, svg: ground(22) + centred(MARK, 80) },
  'notification-icon': { width: 96, svg: centred(WHITE_MARK, 96) },
  'widget-preview': { width: 480, height: 240, svg: widgetPreview() },
};

async function render(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  for (const [name, { width, height = width, svg }] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width, height });
    const box = `0 0 100 ${(100 * height) / width}`;
    await page.setContent(`<body style="margin:0"><svg viewBox="${box}">${svg}</svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void render();
