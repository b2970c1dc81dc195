const { createServer } = require('node:http');
const path = require('node:path');
const { json } = require('node:stream/consumers');
const { chromium } = require('@playwright/test');
const sirv = require('sirv');

const { listenOnLoopback } = require('./backend/listenOnLoopback');
const { getChromiumLaunchOptions } = require('./chromium');

const POINTS_PER_INCH = 72;
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/build/pdf.min.mjs'));

/**
 * Runs `operation` on a page of a new Chromium. Like Android's printer, the page runs no script; it
 * also has no network.
 * @template T
 * @param {(page: import('@playwright/test').Page) => Promise<T>} operation
 * @returns {Promise<T>}
 */
async function withOfflinePage(operation) {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    // Under Playwright's test runner, a page otherwise inherits the tests' phone emulation.
    const desktopOptions = { isMobile: false, deviceScaleFactor: 1 };
    return await operation(
      await browser.newPage({ ...desktopOptions, javaScriptEnabled: false, offline: true }),
    );
  } finally {
    await browser.close();
  }
}

/**
 * @param {import('@playwright/test').Page} page
 * @param {{ html: string, width: number, height: number }} options the page size is in points
 * @returns {Promise<Buffer>}
 */
async function printPdf(page, { html, width, height }) {
  await page.setContent(html);
  return page.pdf({
    width: `${width / POINTS_PER_INCH}in`,
    height: `${height / POINTS_PER_INCH}in`,
    printBackground: true,
  });
}

async function handlePrint(request, response) {
  try {
    const options = await json(request);
    const pdf = await withOfflinePage((page) => printPdf(page, options));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response.writeHead(500).end(error.message);
  }
}

/**
 * Gives the browser preview what a phone has built in: `POST /print` turns HTML into a PDF, and
 * `GET` serves pdf.js for the viewer.
 * @param {{ previewUrl?: string, port?: number }} options only the preview may print; any free port by default
 */
function startPdfService({ previewUrl, port }) {
  const servePdfJs = sirv(PDFJS_DIRECTORY, { etag: true });
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.url !== '/print') servePdfJs(request, response);
    else if (request.headers.origin === previewUrl) handlePrint(request, response);
    else response.writeHead(403).end(`Origin ${request.headers.origin} is not the preview`);
  });
  return listenOnLoopback(server, port);
}

module.exports = { printPdf, startPdfService, withOfflinePage };
