import { AxiosError, getAdapter } from 'axios';

import {
  closeWorkspace,
  createWorkspaceClient,
  openWorkspace,
} from '../../../src/services/workspaceClient';
import { loadRecords } from '../../../src/sync/loadRecords';
import { listOutboxItems } from '../../../src/sync/outbox';
import { createNodeAdapters } from '../../support/createNodeAdapters';

const sendRequest = getAdapter('http');

/** The real client behind a faulty network and clock, with a log of what its user did and saw. */
export class SimulatedDevice {
  isOffline = false;
  clockSkewMs = 0;
  /** The faults of the next requests, in order. */
  requestFaults = [];
  /** The bodies of all pushes, so that one can reach the server again later. */
  pushBodies = [];

  /** Every change that was ever in the outbox, as it was first saved, by id. */
  savedChanges = new Map();
  /** The ids of the changes that the server rejected. */
  rejectedChangeIds = new Set();
  /** `{ entityId, fieldName, value, seenValues, isWithdrawable }` of each edit with a unique value. */
  edits = [];

  constructor(session) {
    this.session = session;
    this.adapters = createNodeAdapters({ clock: { now: () => Date.now() + this.clockSkewMs } });
  }

  async start() {
    this.client = createWorkspaceClient({ adapters: this.adapters, session: this.session });
    this.client.api.defaults.adapter = (config) => this.sendWithFault(config);
    this.client.recordsStore.subscribe(() => this.logOutbox());
    await openWorkspace(this.client);
    await loadRecords(this.client);
  }

  async restart() {
    await closeWorkspace(this.client);
    await this.start();
  }

  logOutbox() {
    for (const { change } of listOutboxItems(this.client)) {
      if (!this.savedChanges.has(change.id)) this.savedChanges.set(change.id, change);
    }
  }

  /** A later save or a discard on the same record may replace an edit that failed. */
  markEditsWithdrawable(entityId) {
    for (const edit of this.edits) {
      if (edit.entityId === entityId) edit.isWithdrawable = true;
    }
  }

  async sendWithFault(config) {
    const fault = this.isOffline ? 'lostRequest' : this.requestFaults.shift();
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (config.url === '/sync/push') this.pushBodies.push(JSON.parse(config.data));

    if (fault === 'lostRequest') throw networkError;
    if (fault === 'duplicate') await sendRequest(config);
    const response = await sendRequest(config);
    for (const { id, status } of JSON.parse(response.data).results ?? []) {
      if (status === 'rejected') this.rejectedChangeIds.add(id);
    }
    if (fault === 'lostResponse') throw networkError;
    return response;
  }
}
