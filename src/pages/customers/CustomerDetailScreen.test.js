import { act, screen } from '@testing-library/react-native';

import {
  createCustomer,
  createRecord,
  createTestWorkspace,
  updateRecord,
} from '../../../test/createTestWorkspace';
import { addDocument } from '../../../test/fileFixtures';
import { pressButton, pressElement } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { receiveRecords } from '../../../test/serverResponses';
import { deleteRecord } from '../../services/deleteRecord';
import { listDocuments } from '../../services/files/listDocuments';

let client;

const renderDetail = ({ id }) => renderScreen('CustomerDetail', { client, params: { id } });
const selectTab = (name) => pressElement(screen.getByRole('tab', { name }));

beforeEach(async () => {
  client = await createTestWorkspace({ settings: { addressFormat: 'postalCodeFirst' } });
});

describe('contact details', () => {
  test('the address follows the address format', async () => {
    renderDetail(
      await createCustomer(client, { street: 'Dam 1', postalCode: '1012 JS', city: 'Amsterdam' }),
    );

    expect(screen.getByText('Dam 1\n1012 JS Amsterdam')).toBeVisible();
  });

  test("a customer without a color shows its category's", async () => {
    const color = await createRecord(client, 'color', { name: 'Amber', hex: '#F5B014' });
    const category = await createRecord(client, 'customerCategory', {
      name: 'Retail',
      colorId: color.id,
    });

    renderDetail(await createCustomer(client, { categoryId: category.id }));

    expect(screen.getByText('C001 · Retail')).toBeVisible();
    expect(screen.getByText('Amber')).toBeVisible();
  });

  test('the tax code shows its exact rate', async () => {
    const taxCode = await createRecord(client, 'taxCode', { code: 'QST', ratePercent: 9.975 });

    renderDetail(await createCustomer(client, { taxCodeId: taxCode.id }));

    expect(screen.getByText('QST · 9.975%')).toBeVisible();
  });

  test.each([
    ['Call', { phone: '(207) 555-0142' }, 'tel:2075550142'],
    ['Mail', { email: 'orders@northwind.example' }, 'mailto:orders@northwind.example'],
  ])("%s opens the device's app", async (buttonName, values, expectedUrl) => {
    renderDetail(await createCustomer(client, values));

    await pressButton(buttonName);

    expect(client.adapters.links.openedUrls).toEqual([expectedUrl]);
  });

  test('a device that cannot call says so', async () => {
    jest.spyOn(client.adapters.links, 'openUrl').mockRejectedValue(new Error('No activity'));
    renderDetail(await createCustomer(client, { phone: '555-0142' }));

    await pressButton('Call');

    expect(screen.getByText('This device can’t make phone calls')).toBeOnTheScreen();
  });

  test('a customer without details links to the editor', async () => {
    const { navigation } = renderDetail(await createCustomer(client));

    await pressButton(/No contact details yet/);

    expect(navigation.getCurrentRoute().name).toBe('RecordEditor');
  });

  test('a customer that is deleted while open says so', async () => {
    const customer = await createCustomer(client);
    renderDetail(customer);

    await act(() => deleteRecord(client, customer));

    expect(screen.getByText('This customer is deleted')).toBeVisible();
  });
});

describe('Documents tab', () => {
  let customer;
  const listAttachedTitles = () =>
    listDocuments(client, { customerId: customer.id }).map(({ title }) => title);

  beforeEach(async () => {
    customer = await createCustomer(client);
  });

  test('an upload is attached to the customer', async () => {
    client.adapters.documentPicker.nextFile = { name: 'Lease.pdf', content: '%PDF' };
    renderDetail(customer);

    await pressButton('Upload');
    await pressButton(/Choose a file/);

    expect(listAttachedTitles()).toEqual(['Lease']);
  });

  test('a document without a customer is attached at once', async () => {
    await addDocument(client);
    renderDetail(customer);

    await pressButton('Attach');
    await pressButton(/Site survey/);

    expect(listAttachedTitles()).toEqual(['Site survey']);
  });

  test('without other documents, Attach offers an upload', async () => {
    renderDetail(customer);

    await pressButton('Attach');
    await pressButton('Upload a document');

    expect(screen.getByText('Take a photo')).toBeOnTheScreen();
  });

  test.each([
    ['Move document', ['Site survey']],
    ['Cancel', []],
  ])("moving another customer's document asks first: %s", async (buttonName, expectedTitles) => {
    const other = await createCustomer(client, { code: 'C002', name: 'Cedar Hill School' });
    await addDocument(client, { customerId: other.id });
    renderDetail(customer);
    await pressButton('Attach');
    await pressButton(/Site survey/);
    expect(screen.getByText(/is attached to Cedar Hill School/)).toBeOnTheScreen();

    await pressButton(buttonName);

    expect(listAttachedTitles()).toEqual(expectedTitles);
  });

  describe('detaching', () => {
    beforeEach(async () => {
      await addDocument(client, { customerId: customer.id });
      renderDetail(customer);
      await pressButton('Actions for Site survey');
      await pressButton(/Detach from customer/);
    });

    test('keeps the document', () => {
      expect(listDocuments(client)).toMatchObject([{ title: 'Site survey', customerId: null }]);
    });

    test('can be undone', async () => {
      await pressButton('Undo');

      expect(listAttachedTitles()).toEqual(['Site survey']);
    });
  });
});

describe('Related tab', () => {
  async function renderInvoices(invoices) {
    const customer = await createCustomer(client);
    const invoice = {
      entityType: 'relatedInvoice',
      customerId: customer.id,
      status: 'sent',
      date: '2027-01-05',
    };
    await receiveRecords(
      client,
      invoices.map((values, index) => ({
        ...invoice,
        number: `INV-${index + 1}`,
        totalMinor: 1000,
        ...values,
      })),
    );
    renderDetail(customer);
    await selectTab(/Related/);
  }

  test('says when there is nothing', async () => {
    await renderInvoices([]);

    expect(screen.getByText('No related quotes or invoices')).toBeVisible();
  });

  test('adds up the sent invoices', async () => {
    await renderInvoices([{ totalMinor: 120_000 }, { totalMinor: 45_050 }]);

    expect(screen.getByText('£1,650.50')).toBeVisible();
  });

  test('shows an invoice in its own currency', async () => {
    await renderInvoices([{}, { totalMinor: 4500, currencyCode: 'EUR' }]);

    expect(screen.getByText('Total in EUR')).toBeVisible();
    expect(screen.getAllByText('€45.00')).toHaveLength(2);
  });

  test('says what the history window hides', async () => {
    await renderInvoices([{ date: '2025-06-01' }]);

    expect(screen.getByText(/The history window hides 1 older item/)).toBeVisible();
  });

  test('shows 50 rows at a time', async () => {
    await renderInvoices(Array(51).fill({}));
    expect(screen.queryByText('INV-1')).toBeNull();

    await pressElement(screen.getByText('Show more'));

    expect(screen.getByText('INV-1')).toBeVisible();
  });
});

test("the History tab lists the customer's changes", async () => {
  const customer = await createCustomer(client, { city: 'Leeds' });
  await updateRecord(client, customer, { city: 'York' });
  renderDetail(customer);

  await selectTab('History');

  expect(await screen.findByRole('button', { name: /York/ })).toHaveTextContent(/Leeds.*York/);
});
