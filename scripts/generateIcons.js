const path = require('node:path');
const { chromium } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('../dev/chromium');
const { runCommand } = require('../dev/runCommand');

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');

const GRADIENT = `<linearGradient id="gradient" x2="1" y2="1">
  <stop stop-color="#1792FE"/><stop offset="1" stop-color="#0B5ED7"/>
</linearGradient>`;

/** Android shows the middle 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_VIEW_BOX = '-25 -25 150 150';

function renderSquare(fill, radius = 0) {
  return `<rect width="100" height="100" rx="${radius}" fill="${fill}"/>`;
}

/** The app mark: an R whose stem is four list rows. */
function renderLetter(fill, lowerFill) {
  const rows = [22, 37, 52, 67].map((y) => `<rect x="26" y="${y}" width="17" height="11" rx="2"/>`);
  return `<g fill="${fill}">${rows.join('')}
    <path d="M49 22h12a13 13 0 0 1 0 26H49a2 2 0 0 1-2-2V24a2 2 0 0 1 2-2z"/>
    <path d="M49 52h2a24 24 0 0 1 24 24 2 2 0 0 1-2 2H49a2 2 0 0 1-2-2V54a2 2 0 0 1 2-2z" fill="${lowerFill}"/>
  </g>`;
}

const WHITE_LETTER = renderLetter('#FFFFFF', '#B5DBFF');

const ICONS = [
  // iOS rounds the corners itself.
  { name: 'icon', shapes: renderSquare('url(#gradient)') + WHITE_LETTER },
  { name: 'adaptive-icon-background', shapes: renderSquare('url(#gradient)'), size: 432 },
  { name: 'adaptive-icon-foreground', shapes: WHITE_LETTER, viewBox: ADAPTIVE_VIEW_BOX },
  { name: 'splash-icon', shapes: renderSquare('#FFFFFF', 26) + renderLetter('#0B5ED7', '#1792FE') },
];

runCommand(async () => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const { name, shapes, size = 1024, viewBox = '0 0 100 100' } of ICONS) {
    await page.setContent(
      `<svg width="${size}" height="${size}" viewBox="${viewBox}">${GRADIENT}${shapes}</svg>`,
    );
    const outputPath = path.join(ASSETS_DIRECTORY, `${name}.png`);
    await page.locator('svg').screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
});
