import type {Schemas} from '../domain/records';
import type {ApiClient} from './client';
import {ConnectionError} from './errors';

export type Operation = Schemas['SyncRequest']['operations'][number];
export type OperationResult = Schemas['OperationResultResponse'];
export type Changes = Schemas['ChangesResponse'];

export interface Cursors {
  since: number;
  logsSince: number;
}

export async function sendOperations(
  client: ApiClient,
  clubId: string,
  operations: Operation[],
): Promise<OperationResult[]> {
  const {data} = await client.post('/sync', {clubId, operations});
  if (operations.some(({id}, index) => data?.results?.[index]?.id !== id)) {
    throw new ConnectionError(
      `/sync response lacks results for operationCount=${operations.length} operations`,
    );
  }
  return data.results;
}

export async function fetchChanges(
  client: ApiClient,
  clubId: string,
  cursors: Cursors,
): Promise<Changes> {
  const {data} = await client.get('/changes', {params: {clubId, ...cursors}});
  if (!data?.epoch) {
    throw new ConnectionError('/changes response has no epoch');
  }
  return data;
}
