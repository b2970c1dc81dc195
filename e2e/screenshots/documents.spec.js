import {
  capture,
  expect,
  getButton,
  getDemoFilePath,
  getField,
  pickFile,
  pushChanges,
  test,
  uploadFile,
  waitForPictures,
} from '../support';

const LONG_PRESS = { delay: 700 };
const PDF_VALUES = { mimeType: 'application/pdf', sizeBytes: 98_000, uploadState: 'uploaded' };

function pushDocuments(account, documents) {
  return pushChanges(
    account,
    documents.map((values) => ({
      entityType: 'document',
      newValues: { ...PDF_VALUES, ...values },
    })),
  );
}

async function captureViewer(page, title, expectedText, name) {
  await getButton(page, new RegExp(`^${title}`)).tap();
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await capture(page, name);
  await getButton(page, 'Back').tap();
}

test('document list', async ({ openDevice, demoAccount }) => {
  const fileKey = await uploadFile(demoAccount, Buffer.from('never opened'));
  await pushDocuments(demoAccount, [
    { title: 'Customer list', kind: 'report', fileKey },
    { title: 'Dashboard', kind: 'dashboard', fileKey },
  ]);
  const { page, context } = await openDevice({ account: demoAccount });
  await getButton(page, 'Documents').tap();
  await waitForPictures(page, 2);
  await capture(page, 'documents-list');

  await getButton(page, /^Service agreement/).click(LONG_PRESS);
  await capture(page, 'documents-menu');

  await getButton(page, 'Rename').tap();
  await capture(page, 'documents-rename');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Upload a document').tap();
  await capture(page, 'documents-sources');

  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await getButton(page, /^Take a photo/).tap();
  await capture(page, 'documents-camera-denied');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Customer').tap();
  await capture(page, 'documents-customer-filter');

  await page.getByRole('radio', { name: /^Acorn Hardware/ }).tap();
  await capture(page, 'documents-no-matches');
});

test('viewer', async ({ openDevice, demoAccount }) => {
  const content = Buffer.alloc(3_000_000);
  const fileKey = await uploadFile(demoAccount, content);
  await pushDocuments(demoAccount, [
    { title: 'Roof plan', kind: 'upload', uploadState: 'pending' },
    {
      title: 'Boiler room',
      kind: 'upload',
      mimeType: 'image/jpeg',
      fileKey,
      sizeBytes: content.length,
    },
  ]);
  const { page, context, goOffline } = await openDevice({ account: demoAccount });
  await getButton(page, 'Documents').tap();

  await captureViewer(page, 'Service agreement', 'Page 1 of 2', 'viewer-pdf');
  await captureViewer(page, 'Shop front', 'Change customer', 'viewer-photo');
  await captureViewer(page, 'Meter readings', 'Opens in another app', 'viewer-other-type');
  await captureViewer(page, 'Roof plan', 'Not uploaded yet', 'viewer-not-uploaded');
  await captureViewer(page, 'Boiler room', 'Can’t show this file', 'viewer-unreadable');

  await page.route('**/files/*', (route) => route.fulfill({ status: 500 }));
  await captureViewer(page, 'Insurance certificate', 'Try again', 'viewer-download-failed');
  await page.unroute('**/files/*');

  const largeFileKey = await uploadFile(demoAccount, content.fill(1));
  await pushDocuments(demoAccount, [
    { title: 'Floor plans', kind: 'upload', fileKey: largeFileKey, sizeBytes: content.length },
  ]);
  const session = await context.newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: 200_000,
    uploadThroughput: -1,
  });
  await captureViewer(page, 'Floor plans', 'Downloading', 'viewer-downloading');

  await goOffline();
  await captureViewer(page, 'Site survey', 'Available when online', 'viewer-offline');
});

test('uploads', async ({ openDevice, account }) => {
  const { page, goOffline } = await openDevice({ account });
  await getButton(page, 'Documents').tap();
  await capture(page, 'documents-empty');

  await page.route('**/files', (route) =>
    route.fulfill({ status: 400, json: { error: { code: 'bad_request', message: 'Refused' } } }),
  );
  await getButton(page, 'Upload a document').tap();
  await pickFile(page, /^Choose a file/, getDemoFilePath('site-survey.pdf'));
  await expect(page.getByText('Upload failed')).toBeVisible({ timeout: 30_000 });
  await page.unroute('**/files');

  await goOffline();
  await getButton(page, 'Upload a document').tap();
  await pickFile(page, /^Choose a photo/, getDemoFilePath('loading-dock.jpg'));
  await expect(page.getByText('Pending upload')).toBeVisible();
  await capture(page, 'documents-upload-states');

  await captureViewer(page, 'loading-dock', /^Saved on this device/, 'viewer-pending');
  await captureViewer(page, 'site-survey', 'Page 1 of 1', 'viewer-failed');

  await getButton(page, 'Back').tap();
  await getButton(page, /Offline|failed/)
    .first()
    .tap();
  await capture(page, 'sync-uploads');
});

test('images', async ({ openDevice, demoAccount }) => {
  const { page, goOffline } = await openDevice({ account: demoAccount });
  await getButton(page, /^Images:/).tap();
  await waitForPictures(page, 5);
  await getButton(page, /^Service van/).tap();
  await capture(page, 'images-editor');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Add image').tap();
  await capture(page, 'images-editor-new');

  await getButton(page, 'Save').tap();
  await capture(page, 'images-editor-errors');

  await goOffline();
  await getField(page, /^Name/).fill('Harbor view');
  await getButton(page, 'Choose a picture').tap();
  await pickFile(page, /^Choose a photo/, getDemoFilePath('loading-dock.jpg'));
  await expect(page.getByText('1600 × 1200 pixels')).toBeVisible();
  await getButton(page, 'Save').tap();
  await capture(page, 'images-list');
});

test('empty image list', async ({ openDevice, account }) => {
  const { page } = await openDevice({ account });
  await getButton(page, /^Images:/).tap();
  await capture(page, 'images-empty');
});
