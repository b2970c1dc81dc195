// Renders the demo's pictures and PDFs into ../files. Run it with Node after changing one.
const fs = require('node:fs');
const path = require('node:path');

const { printPdf, withOfflinePage } = require('../../pdfService');
const { runCommand } = require('../../runCommand');
const { LETTERS } = require('./letters');
const { PICTURES } = require('./pictures');

const PIXELS_PER_UNIT = 4;
const LETTER_PAGE = { width: 612, height: 792 };
const FONT_NAMES_BY_WEIGHT = { 400: '400Regular', 700: '700Bold' };

const getOutputPath = (fileName) => path.join(__dirname, '../files', fileName);

function createHead() {
  const fontFaces = Object.entries(FONT_NAMES_BY_WEIGHT).map(([weight, name]) => {
    const fontPath = require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`);
    const source = `url(data:font/ttf;base64,${fs.readFileSync(fontPath, 'base64')})`;
    return `@font-face { font-family: Inter; font-weight: ${weight}; src: ${source} }`;
  });
  return `<!doctype html><style>${fontFaces.join('')} body { margin: 0; font-family: Inter }</style>`;
}

runCommand(() =>
  withOfflinePage(async (page) => {
    const head = createHead();
    for (const [fileName, { viewBox, content }] of Object.entries(PICTURES)) {
      const [width, height] = viewBox.map((side) => side * PIXELS_PER_UNIT);
      await page.setViewportSize({ width, height });
      await page.setContent(`${head}<svg viewBox="0 0 ${viewBox.join(' ')}">${content}</svg>`);
      await page.screenshot({ path: getOutputPath(fileName), omitBackground: true });
    }
    for (const [fileName, body] of Object.entries(LETTERS)) {
      const pdf = await printPdf(page, { html: head + body, ...LETTER_PAGE });
      fs.writeFileSync(getOutputPath(fileName), pdf);
    }
  }),
);
