import { getSettings } from '../src/services/queryRecords';
import { createTestWorkspace } from './createTestWorkspace';
import { receiveRecords } from './serverResponses';

/**
 * Returns a synced workspace with four colors: Teal on two customers, Azure as the customer
 * default, Amber unused, and Sand unused and inactive. Takes the options of `createTestWorkspace`.
 */
export async function createColorWorkspace(options) {
  const client = await createTestWorkspace(options);
  const [amber, azure, sand, teal] = await receiveRecords(client, [
    { entityType: 'color', name: 'Amber', hex: '#F5B014' },
    { entityType: 'color', name: 'Azure', hex: '#1792FE' },
    { entityType: 'color', name: 'Sand', hex: '#CDB48A', active: false },
    { entityType: 'color', name: 'Teal', hex: '#0F9B8E' },
  ]);
  const [bakery, pottery] = await receiveRecords(client, [
    { entityType: 'customer', code: 'C001', name: 'Northwind Bakery', colorId: teal.id },
    { entityType: 'customer', code: 'C002', name: 'Saltmarsh Pottery', colorId: teal.id },
    { ...getSettings(client), defaultCustomerColorId: azure.id },
  ]);
  return { client, amber, azure, sand, teal, bakery, pottery };
}
