import { act, fireEvent, screen } from '@testing-library/react-native';

import { createCustomer, createTestWorkspace } from '../../../test/createTestWorkspace';
import { createNamesCsv } from '../../../test/importSupport';
import {
  chooseOption,
  getSheet,
  pressButton,
  pressElement,
  pressRadio,
} from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { MAX_IMPORT_SIZE_BYTES } from '../../services/import/limits';
import { listRecords } from '../../services/queryRecords';

let client;
const listCustomers = () => listRecords(client, 'customer');
const getTab = (name) => screen.getByRole('tab', { name });

/** Lets the running task yield to the event loop until it has finished. */
const finishTask = () => act(() => jest.advanceTimersByTimeAsync(50));

async function pressAndFinish(name) {
  await pressButton(name);
  await finishTask();
}

async function openFile(content, { entityType = 'customer', name = 'list.csv' } = {}) {
  client.adapters.documentPicker.nextFile = content === null ? null : { name, content };
  const result = renderScreen('Import', { client, params: { entityType } });
  await pressAndFinish('Choose a file');
  return result;
}

async function checkFile(content, options) {
  const result = await openFile(content, options);
  await pressAndFinish('Continue');
  return result;
}

beforeEach(async () => {
  client = await createTestWorkspace();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('the file step', () => {
  test('stays as it is when the picker is cancelled', async () => {
    await openFile(null);

    expect(screen.getByText('Name (required)')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  test('shares a template with the column names', async () => {
    renderScreen('Import', { client, params: { entityType: 'holiday' } });

    await pressAndFinish(/^Share an empty template/);

    expect(client.adapters.sharing.sharedFiles).toMatchObject([
      { text: '\ufeffName,Date,Repeats every year,Active\r\n' },
    ]);
  });

  test('says how to save an .xlsx file as CSV', async () => {
    await openFile('PK\x03\x04', { name: 'list.xlsx' });

    expect(screen.getByText('File › Save As › CSV UTF-8')).toBeOnTheScreen();
  });

  test.each([
    ['This file is over 20 MB', Buffer.alloc(MAX_IMPORT_SIZE_BYTES + 1)],
    ['More than 100,000 rows', createNamesCsv(100_001)],
    ['This file has no rows', 'Code,Name\n'],
    ['Stray quote on line 2', 'Code,Name\nC1,"Acorn\nC2,Birch'],
  ])('refuses a file with "%s"', async (title, content) => {
    await openFile(content);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('reports a file that the device cannot read', async () => {
    client.adapters.files.readBytes = () => Promise.reject(new Error('Permission denied'));

    await openFile('Name\nAcorn');

    expect(screen.getByText('Couldn’t read this file')).toBeOnTheScreen();
  });

  test('offers other encodings for bytes that are not UTF-8, and shows the result', async () => {
    await openFile(Buffer.from('Code;Name\nK7;Köhler & Söhne', 'latin1'));
    expect(screen.getByText('This file isn’t UTF-8')).toBeOnTheScreen();

    await pressAndFinish(/^Windows-1252/);

    expect(screen.getByText('Does “Köhler & Söhne” look right?')).toBeOnTheScreen();
  });

  test('says so when the chosen encoding is wrong too', async () => {
    await openFile(Buffer.from('Code;Name\nK7;Köhler', 'latin1'));

    await pressAndFinish(/^UTF-16/);

    expect(screen.getByText('This file isn’t UTF-16')).toBeOnTheScreen();
  });
});

describe('the columns step', () => {
  test('lists used and unused columns with their values', async () => {
    await openFile('Company,Fax\nAcorn,111\nBirch,222');

    expect(screen.getByRole('button', { name: 'Company: Name' })).toHaveTextContent(
      /Acorn · Birch/,
    );
    expect(screen.getByRole('button', { name: 'Fax: Not used' })).toHaveTextContent(/111 · 222/);
  });

  test('shows the values of a column beside the fields', async () => {
    await openFile('Company,Fax\nAcorn,111');

    await pressButton('Fax: Not used');

    expect(getSheet('Fax').getByText('111')).toBeOnTheScreen();
  });

  test('imports a column into the chosen field', async () => {
    await openFile('Company,Fax\nAcorn,111');

    await chooseOption('Fax: Not used', 'Phone');
    await pressAndFinish('Continue');
    await pressAndFinish('Import 1 row');

    expect(listCustomers()).toMatchObject([{ name: 'Acorn', phone: '111' }]);
  });

  test('keeps a chosen field after going back', async () => {
    await openFile('Company,Fax\nAcorn,111');
    await chooseOption('Fax: Not used', 'Phone');

    await pressButton('Back');
    await pressButton('Continue with the previous file');

    expect(screen.getByRole('button', { name: 'Fax: Phone' })).toBeOnTheScreen();
  });

  test('does not continue without a name or a code', async () => {
    await openFile('Firma,City\nAcorn,York');

    expect(screen.getByText('No column for: Name')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('numbers the columns of a file without a header', async () => {
    await openFile('Acorn,York\nBirch,Hull');

    await chooseOption(/^Column names/, /^None/);
    await finishTask();

    expect(screen.getByRole('button', { name: 'Column 1: Not used' })).toHaveTextContent(
      /Acorn · Birch/,
    );
  });
});

describe('a question', () => {
  const checkHolidays = () => checkFile('Name,Date\nFair,03/04/2027', { entityType: 'holiday' });

  async function answerDayFirst() {
    await pressRadio(/^Day first/);
    await pressAndFinish('Continue');
  }

  test('has to be answered', async () => {
    await checkHolidays();

    expect(screen.getByText('Which date is 03/04/2027?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('is asked only once', async () => {
    await checkHolidays();
    await answerDayFirst();

    await pressButton('Back');
    await pressAndFinish('Continue');

    expect(screen.getByRole('listitem')).toHaveTextContent(/3 Apr 2027/);
  });

  test('can be answered differently in the preview', async () => {
    await checkHolidays();
    await answerDayFirst();

    await chooseOption(/^Dates/, /^Month first/);
    await finishTask();

    expect(screen.getByRole('listitem')).toHaveTextContent(/4 Mar 2027/);
  });
});

describe('the preview', () => {
  test('counts the rows and saves nothing', async () => {
    await checkFile('Name,Email\nAcorn,\nBirch,\nCove,orders@');

    expect(getTab('New: 2')).toBeOnTheScreen();
    expect(getTab('Rejected: 1')).toBeSelected();
    expect(listCustomers()).toEqual([]);
  });

  test('gives the line, column and reason of a rejection', async () => {
    await checkFile('Name,Email\nCove,orders@');

    expect(screen.getByRole('listitem')).toHaveTextContent(
      /CoveLine 2Not a valid e-mail addressEmail: “orders@”/,
    );
  });

  test('shows the old and new value of a change', async () => {
    await createCustomer(client, { code: 'C1', city: 'Leeds' });

    await checkFile('Code,City\nC1,York');

    expect(screen.getByRole('listitem')).toHaveTextContent(/City:.*Leeds.*York/);
  });

  test('says so when a count has no rows', async () => {
    await checkFile('Name\nAcorn');

    await pressElement(getTab('Rejected: 0'));

    expect(screen.getByText('No row has a problem')).toBeOnTheScreen();
  });

  test('rejects the rows of a missing category when the offer is declined', async () => {
    await checkFile('Name,Category\nAcorn,Retail');

    await pressElement(screen.getByRole('switch', { name: 'Create 1 missing category' }));
    await finishTask();

    expect(
      screen.getByText('Not found in Customer categories. Add it there first.'),
    ).toBeOnTheScreen();
  });

  test('shares the rejected rows with their reasons', async () => {
    await checkFile('Name,City\nAcorn,Hull\n,York');

    await pressAndFinish(/^Share the rejected rows/);

    expect(client.adapters.sharing.sharedFiles).toMatchObject([
      { text: '\ufeffLine,Reason,Name,City\r\n3,A value is required (Name: empty),,York\r\n' },
    ]);
  });

  test('closes without a question when the list already matches the file', async () => {
    await createCustomer(client, { name: 'Acorn' });
    const { navigation } = await checkFile('Name\nAcorn');

    await pressButton('Done');

    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  test('asks before leaving', async () => {
    await checkFile('Name\nAcorn');

    await pressButton('Close');

    expect(screen.getByText('Leave this import?')).toBeOnTheScreen();
  });
});

describe('importing', () => {
  test('shows its progress and then its result', async () => {
    await checkFile(createNamesCsv(3));

    await pressButton('Import 3 rows');
    expect(screen.getByText('0 of 3 rows saved')).toBeOnTheScreen();
    await finishTask();

    expect(screen.getByText('Import complete')).toBeOnTheScreen();
    expect(listCustomers()).toHaveLength(3);
  });

  test('runs once on a double tap', async () => {
    await checkFile('Name\nVan', { entityType: 'resource' });
    const button = screen.getByRole('button', { name: 'Import 1 row' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await finishTask();

    expect(listRecords(client, 'resource')).toHaveLength(1);
  });

  test('can be stopped', async () => {
    await checkFile(createNamesCsv(3));

    await pressButton('Import 3 rows');
    await pressAndFinish('Stop');

    expect(screen.getByText('Import stopped')).toBeOnTheScreen();
    expect(listCustomers()).toEqual([]);
  });

  test('offers the remaining rows after a storage failure', async () => {
    await checkFile(createNamesCsv(260));
    client.adapters.storage.failWrites({ after: 1 });

    await pressAndFinish('Import 260 rows');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save on this device/);
    await pressAndFinish('Check the remaining rows');

    expect(screen.getByRole('button', { name: 'Import 10 rows' })).toBeOnTheScreen();
  });

  test('stops when a code was taken after the preview', async () => {
    await checkFile('Code,Name\nC1,Acorn');
    await act(() => createCustomer(client, { code: 'C1' }));

    await pressAndFinish('Import 1 row');

    expect(screen.getByRole('alert')).toHaveTextContent(/The list changed/);
  });
});
