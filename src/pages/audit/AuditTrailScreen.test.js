import { act, fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { createNamedEntry } from '../../../test/auditSupport';
import {
  createCustomer,
  createRecord,
  createTestWorkspace,
  updateRecord,
} from '../../../test/createTestWorkspace';
import {
  chooseOption,
  flushUpdates,
  listTexts,
  pickDate,
  pressButton,
  pressElement,
  typeText,
} from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { receiveAuditEntries, receivePage, rejectLastChange } from '../../../test/serverResponses';

const CITY_UPDATE = { oldValues: { city: 'Leeds' }, newValues: { city: 'York' } };
const TWO_YEARS_AGO = '2025-01-09T10:15:00.000Z';

let client;
beforeEach(async () => {
  client = await createTestWorkspace();
});

async function renderTrail(entries = []) {
  if (entries.length > 0) await receiveAuditEntries(client, entries);
  const result = renderScreen('AuditTrail', { client });
  await flushUpdates();
  return result;
}

/** Renders an entry about "Acorn" that has `values`, and a newer, ordinary one about "Birch". */
function renderTwoEntries(values) {
  return renderTrail([createNamedEntry('Acorn', values), createNamedEntry('Birch')]);
}

const listNames = () => listTexts(/^(Acorn|Birch)$/);

describe('a row', () => {
  test('shows the record, the change, the type and the user', async () => {
    await renderTrail([createNamedEntry('Acorn', CITY_UPDATE)]);

    expect(screen.getByRole('button', { name: 'Acorn' })).toHaveTextContent(
      /City:Leeds.*YorkCustomer · Dana Whitfield/,
    );
  });

  test('shows a color change as chips, and counts the other fields', async () => {
    const azure = await createRecord(client, 'color', { name: 'Azure', hex: '#1792FE' });
    const fern = await createRecord(client, 'color', { name: 'Fern', hex: '#2E9E5B' });
    const customer = await createCustomer(client, { colorId: azure.id });
    await updateRecord(client, customer, { code: 'C002', colorId: fern.id, city: 'York' });

    await renderTrail();

    expect(screen.getByRole('button', { name: '+2 more' })).toHaveTextContent(/Azure.*Fern/);
  });

  test('of an added document shows no value, which would lack its label', async () => {
    await renderTwoEntries({
      entityType: 'document',
      action: 'create',
      oldValues: {},
      newValues: { title: 'Acorn', kind: 'upload' },
    });

    expect(screen.getByRole('button', { name: 'Acorn' })).toHaveTextContent(/AddedDocument · /);
  });

  test('of a flagged entry has the warning icon and names the app', async () => {
    await renderTwoEntries({ flagged: true, sourceApp: 'planning' });

    expect(
      screen.getByRole('button', { name: 'From “planning” in centralized mode' }),
    ).toContainElement(screen.getByLabelText('Warning'));
  });

  test('is marked pending, and failed once the server refuses it', async () => {
    await createCustomer(client);
    await renderTrail();
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    await act(() => rejectLastChange(client));

    expect(await screen.findByText('Failed')).toBeOnTheScreen();
  });

  test('opens its entry', async () => {
    const { navigation } = await renderTwoEntries();

    await pressButton('Acorn');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'AuditEntry',
      params: { sequence: 1 },
    });
  });
});

describe('filters', () => {
  test('a search keeps the matching entries and counts them', async () => {
    await renderTwoEntries(CITY_UPDATE);

    await typeText('Search records and values', 'york');

    expect(listNames()).toEqual(['Acorn']);
    expect(screen.getByText('1 of 2 entries')).toBeOnTheScreen();
  });

  test('a search without a match offers to show all entries', async () => {
    await renderTwoEntries();
    await typeText('Search records and values', 'zeppelin');

    await pressButton('Show all entries');

    expect(listNames()).toEqual(['Birch', 'Acorn']);
  });

  test('the list filter keeps one type', async () => {
    await renderTwoEntries({ entityType: 'holiday' });

    await chooseOption('List', 'Holidays');

    expect(listNames()).toEqual(['Acorn']);
  });

  test('the user filter offers a former member', async () => {
    await renderTrail([
      createNamedEntry('Acorn', { userId: 'user-2', userName: 'Marcus Bell' }),
      createNamedEntry('Birch'),
      { entityType: 'member', entityId: 'user-2', action: 'delete' },
    ]);

    await chooseOption('User', 'Former member');

    expect(listNames()).toEqual(['Acorn']);
  });

  test.each([
    ['Only flagged entries', { flagged: true }],
    [
      'Only conflicts',
      { ...CITY_UPDATE, conflicts: { city: { outcome: 'applied', storedValue: 'Hull' } } },
    ],
  ])('"%s" hides the others', async (label, values) => {
    await renderTwoEntries(values);

    await pressButton('Warnings');
    await pressElement(screen.getByRole('switch', { name: label }));
    await pressButton('Done');

    expect(listNames()).toEqual(['Acorn']);
  });

  test('the filter bar has help', async () => {
    await renderTwoEntries();

    await pressButton('Help: Audit trail filters');

    expect(screen.getByText(/has to match every filter/)).toBeOnTheScreen();
  });

  test.each([
    ['List', 'Help: Filter by list'],
    ['User', 'Help: Filter by user'],
    ['Dates: Last 12 months', 'Help: Filter by date'],
    ['Warnings', 'Help: Flagged entries'],
    ['Warnings', 'Help: Entries with conflicts'],
  ])('the sheet of "%s" has "%s"', async (chipLabel, helpLabel) => {
    await renderTwoEntries();

    await pressButton(chipLabel);

    expect(screen.getByRole('button', { name: helpLabel })).toBeOnTheScreen();
  });
});

describe('dates', () => {
  test('the history window hides older entries, and says so', async () => {
    await renderTwoEntries({ at: TWO_YEARS_AGO });

    expect(listNames()).toEqual(['Birch']);
    expect(screen.getByText('History window hides 1 older entry')).toBeOnTheScreen();
  });

  test('a history window that hides nothing is not mentioned', async () => {
    await renderTwoEntries();

    expect(screen.queryByText(/History window/)).toBeNull();
  });

  test('"Show all" lifts the history window', async () => {
    await renderTwoEntries({ at: TWO_YEARS_AGO });

    await pressButton('Show all');

    expect(listNames()).toEqual(['Birch', 'Acorn']);
  });

  test('a preset narrows the period', async () => {
    await renderTwoEntries({ at: '2026-12-20T10:15:00.000Z' });

    await pressButton('Dates: Last 12 months');
    await pressButton('Last 7 days');

    expect(listNames()).toEqual(['Birch']);
  });

  test('custom dates reach outside the history window', async () => {
    await renderTwoEntries({ at: TWO_YEARS_AGO });
    await pressButton('Dates: Last 12 months');

    await pickDate(client, /^First day/, new Date(2025, 0, 1));
    await pickDate(client, /^Last day/, new Date(2025, 0, 31));
    await pressButton('Show these dates');

    expect(listNames()).toEqual(['Acorn']);
  });

  test('a last day before the first is refused', async () => {
    await renderTwoEntries();
    await pressButton('Dates: Last 12 months');

    await pickDate(client, /^Last day/, new Date(2025, 0, 31));

    expect(screen.getByRole('alert')).toHaveTextContent('The last day can’t be before the first');
    expect(screen.getByRole('button', { name: 'Show these dates' })).toBeDisabled();
  });
});

test('reaching the end of the list loads 50 more entries', async () => {
  await renderTrail(Array.from({ length: 120 }, () => createNamedEntry('Acorn')));

  fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached');
  await flushUpdates();

  expect(screen.UNSAFE_getByType(SectionList).props.sections[0].data).toHaveLength(100);
});

test('history that is still downloading shows its progress', async () => {
  await receivePage(client, { auditEntries: [createNamedEntry('Acorn')], latestSequence: 1284 });

  await renderTrail();

  expect(screen.getByText('1 of 1,284 entries, oldest first')).toBeOnTheScreen();
});

test('a failed read can be tried again', async () => {
  await receiveAuditEntries(client, [createNamedEntry('Acorn')]);
  const read = jest.spyOn(client.storage, 'read').mockRejectedValue(new Error('I/O error'));
  await renderTrail();
  read.mockRestore();

  await pressButton('Try again');

  expect(listNames()).toEqual(['Acorn']);
});

test('an office user sees an explanation instead of the entries', async () => {
  client = await createTestWorkspace({ role: 'user' });

  await renderTwoEntries();

  expect(screen.getByText('For admins only')).toBeOnTheScreen();
  expect(listNames()).toEqual([]);
});
