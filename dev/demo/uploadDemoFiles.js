const fs = require('node:fs/promises');
const path = require('node:path');

const { uploadFile } = require('../backend/api');
const { SETUP_DAYS_AGO, buildCreateEvent, getOfficeTime } = require('./events');

/** The demo's images and documents. Each names a file in `files/` and the record that holds it. */
const DEMO_FILES = [
  {
    fileName: 'logo.png',
    author: 'dana',
    daysAgo: SETUP_DAYS_AGO,
    entityType: 'image',
    values: { name: 'Company logo', width: 512, height: 512 },
  },
];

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
