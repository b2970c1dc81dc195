const fs = require('node:fs/promises');
const path = require('node:path');
const mime = require('mime');

const { uploadFile } = require('../backend/api');
const { SETUP_DAYS_AGO, buildCreateEvent, getDemoId, getOfficeTime } = require('./events');

const IMAGES = [
  ['logo.png', 'Company logo', 512, 512, SETUP_DAYS_AGO],
  ['wordmark.png', 'Letterhead', 1600, 480, 380],
  ['wordmark-black.png', 'Letterhead, black', 1600, 480, 380],
  ['insured-badge.png', 'Licensed and insured', 800, 800, 150],
  ['service-van.jpg', 'Service van', 1600, 1200, 96],
].map(([fileName, name, width, height, daysAgo]) => ({
  fileName,
  author: 'dana',
  daysAgo,
  entityType: 'image',
  values: { name, width, height },
}));

const DOCUMENTS = [
  ['loading-dock.jpg', 'Loading dock', 'C027', 'owen', 1],
  ['service-agreement.pdf', 'Service agreement', 'C001', 'dana', 2],
  ['shop-front.jpg', 'Shop front', 'C001', 'marcus', 4],
  ['site-survey.pdf', 'Site survey', 'C073', 'owen', 18],
  ['meter-readings.csv', 'Meter readings', null, 'priya', 24],
  ['insurance-certificate.pdf', 'Insurance certificate', 'C001', 'priya', 58],
].map(([fileName, title, customerCode, author, daysAgo]) => ({
  fileName,
  author,
  daysAgo,
  entityType: 'document',
  values: {
    title,
    kind: 'upload',
    mimeType: mime.getType(fileName),
    uploadState: 'uploaded',
    ...(customerCode && { customerId: getDemoId('customer', customerCode) }),
  },
}));

/** Each names a file in `files/` and the record that holds it. */
const DEMO_FILES = [...IMAGES, ...DOCUMENTS];

/**
 * @param {import('../backend/accounts').Account} account
 * @returns {Promise<import('./events').DemoEvent[]>} the events that create the files' records
 */
function uploadDemoFiles(account) {
  return Promise.all(
    DEMO_FILES.map(async ({ fileName, author, daysAgo, entityType, values }, index) => {
      const content = await fs.readFile(path.join(__dirname, 'files', fileName));
      const fileKey = await uploadFile(account, content);
      const origin = { author, timeMs: getOfficeTime(daysAgo, index * 13) };
      return buildCreateEvent(origin, entityType, {
        ...values,
        fileKey,
        sizeBytes: content.length,
      });
    }),
  );
}

module.exports = { uploadDemoFiles };
