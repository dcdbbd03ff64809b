import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { configFor } from '../app.config';
import { chromiumLaunchOptions } from './chromium';
import { BUILDS } from './expoEnv';

const MARK = readFileSync('assets/mark.svg', 'utf8');

/** `mark` is the part of the width that the mark takes. Android shows an adaptive icon's middle 2/3. */
const PICTURES = [
  { name: 'icon', pixels: 1024, mark: 0.76, onGround: true },
  { name: 'web-192', pixels: 192, mark: 0.76, onGround: true },
  { name: 'web-512', pixels: 512, mark: 0.76, onGround: true },
  { name: 'adaptive', pixels: 1024, mark: 0.54 },
  { name: 'monochrome', pixels: 1024, mark: 0.54, stencil: true },
  { name: 'mark', pixels: 640, mark: 1 },
];

// Android tints a themed icon by its opacity, so greys become that.
const STENCIL = `
  <svg width="0" height="0" style="position: absolute">
    <filter id="stencil" color-interpolation-filters="sRGB">
      <feColorMatrix type="luminanceToAlpha" /><feComposite in2="SourceAlpha" operator="in" />
    </filter>
  </svg>
  <style>
    #mark { filter: url(#stencil) }
    #mark svg { --sky: #000; --sea: #777; --wing: #777; --tip: #fff; --bill: #fff; --ink: #000; --rim: none }
  </style>`;

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage();
  for (const build of BUILDS) {
    const ground = configFor(build).android?.adaptiveIcon?.backgroundColor;
    for (const { name, pixels, mark, onGround, stencil } of PICTURES) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(`
        <body class="${build}" style="margin: 0; height: 100vh; display: grid; place-items: center;
            background: ${onGround ? ground : 'none'}">
          <div id="mark" style="display: grid; width: ${100 * mark}%">${MARK}</div>
          ${stencil ? STENCIL : ''}
        </body>`);
      await page.screenshot({ path: `assets/${build}/${name}.png`, omitBackground: !onGround });
    }
  }
  await browser.close();
}

void renderIcons();
