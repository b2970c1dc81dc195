import fs from 'node:fs/promises';

import {
  expect,
  getButton,
  getDemoFilePath,
  getField,
  openCustomer,
  pickFile,
  pullWorkspace,
  pushChanges,
  test,
} from './support';

const CUSTOMER = { entityType: 'customer', newValues: { code: 'C001', name: 'Northwind Bakery' } };
/** 1600 × 1200 pixels. */
const PHOTO_PATH = getDemoFilePath('shop-front.jpg');
const PDF_PATH = getDemoFilePath('service-agreement.pdf');
/** An APP1 segment whose only tag is Orientation 6: turn 90° clockwise. */
const EXIF_ROTATION = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

function setImageQuality(account, imageQuality) {
  return pushChanges(account, [
    {
      entityType: 'settings',
      entityId: account.workspace.id,
      action: 'update',
      oldValues: { imageQuality: 'medium' },
      newValues: { imageQuality },
    },
  ]);
}

async function uploadDocument(page, sourceName, file) {
  await getButton(page, 'Documents').tap();
  await getButton(page, 'Upload a document').tap();
  await pickFile(page, sourceName, file);
}

/** Returns the pixel size of the file that the viewer shows. */
async function readViewedDimensions(page, title) {
  const image = page.getByRole('img', { name: title }).locator('img');
  return image.evaluate(async (element) => {
    await element.decode();
    return { width: element.naturalWidth, height: element.naturalHeight };
  });
}

async function findUploadedRecord(account, entityType) {
  const { records } = await pullWorkspace(account);
  return records.find((record) => record.entityType === entityType && record.fileKey);
}

test("acceptance 8: an uploaded photo is in the customer's file on both devices, at the image quality", async ({
  openDevice,
  account,
}) => {
  await pushChanges(account, [CUSTOMER]);
  await setImageQuality(account, 'low');
  const { page } = await openDevice({ account });
  const { page: otherPage } = await openDevice({ account });

  await uploadDocument(page, /^Choose a photo/, PHOTO_PATH);
  await getButton(page, /^shop-front/).tap();
  await getButton(page, 'Attach to customer').tap();
  await page.getByRole('radio', { name: /^Northwind Bakery/ }).tap();
  await getButton(page, /^Northwind Bakery/).tap();
  await openCustomer(otherPage, 'Northwind Bakery');

  for (const devicePage of [page, otherPage]) {
    await expect(devicePage.getByRole('tab', { name: 'Documents 1' })).toBeVisible();
    await getButton(devicePage, /^shop-front/).tap();
    expect(await readViewedDimensions(devicePage, 'shop-front')).toEqual({
      width: 1024,
      height: 768,
    });
  }
});

test('a photo that was taken sideways is stored upright', async ({ openDevice, account }) => {
  const jpeg = await fs.readFile(PHOTO_PATH);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF_ROTATION, jpeg.subarray(2)]);
  const { page } = await openDevice({ account });

  await uploadDocument(page, /^Choose a photo/, {
    name: 'Door.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await getButton(page, /^Door/).tap();

  expect(await readViewedDimensions(page, 'Door')).toEqual({ width: 1200, height: 1600 });
});

test('a double tap zooms a photo', async ({ openDevice, account }) => {
  const { page } = await openDevice({ account });
  await uploadDocument(page, /^Choose a photo/, PHOTO_PATH);
  await getButton(page, /^shop-front/).tap();
  const viewport = page.getByRole('img', { name: 'shop-front' });

  await viewport.dblclick();

  await expect.poll(async () => (await viewport.locator('img').boundingBox()).width).toBe(975);
});

test('a PDF that is added offline opens after a restart, and uploads on reconnect', async ({
  openDevice,
  account,
}) => {
  const { page, goOffline, goOnline } = await openDevice({ account });
  await goOffline();
  await uploadDocument(page, /^Choose a file/, PDF_PATH);
  await expect(page.getByText('Pending upload')).toBeVisible();

  await page.reload();
  await getButton(page, 'Documents').tap();
  await getButton(page, /^service-agreement/).tap();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  await goOnline();

  await expect
    .poll(() => findUploadedRecord(account, 'document'))
    .toMatchObject({ title: 'service-agreement', uploadState: 'uploaded' });
});

test('a document without a local copy opens once the device is online', async ({
  openDevice,
  demoAccount,
}) => {
  const { page, goOffline, goOnline } = await openDevice({ account: demoAccount });
  await goOffline();
  await getButton(page, 'Documents').tap();
  await getButton(page, /^Site survey/).tap();
  await expect(page.getByText('Available when online')).toBeVisible();

  await goOnline();

  await expect(page.getByText('Page 1 of 1')).toBeVisible();
});

test('Share hands over the original bytes under the title', async ({ openDevice, demoAccount }) => {
  const { page } = await openDevice({ account: demoAccount });
  await getButton(page, 'Documents').tap();
  await getButton(page, /^Service agreement/).tap();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share').tap(),
  ]);

  expect(download.suggestedFilename()).toBe('Service agreement.pdf');
  expect(await fs.readFile(await download.path())).toEqual(await fs.readFile(PDF_PATH));
});

test('an image reaches the server with its reduced dimensions', async ({ openDevice, account }) => {
  await setImageQuality(account, 'low');
  const { page } = await openDevice({ account });
  await getButton(page, /^Images:/).tap();
  await getButton(page, 'Add image').tap();

  await getButton(page, 'Choose a picture').tap();
  await pickFile(page, /^Choose a file/, getDemoFilePath('wordmark.png'));
  await expect(getField(page, /^Name/)).toHaveValue('wordmark');
  await getButton(page, 'Save').tap();

  await expect
    .poll(() => findUploadedRecord(account, 'image'))
    .toMatchObject({ name: 'wordmark', width: 1024, height: 307 });
});
