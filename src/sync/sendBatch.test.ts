import {createSyncedHarness} from '../../test/EngineHarness';
import {settleRequest} from '../../test/networkFaults';
import {buildLogSave} from '../../test/syncBuilders';

function buildLogSaves(length: number) {
  return Array.from({length}, (_, index) => buildLogSave({id: `log-${index}`}));
}

test('operations are sent in order, 50 to a request', async () => {
  const harness = await createSyncedHarness();
  await harness.engine.enqueueOperations(buildLogSaves(120));

  await harness.engine.sync();

  const batchSizes = harness.requests
    .filter(({url}) => url === '/sync')
    .map(({data}) => JSON.parse(data).operations.length);
  expect(batchSizes).toEqual([50, 50, 20]);
  expect(harness.api.appliedOperations).toMatchObject(buildLogSaves(120));
});

test.each([
  [400, 'bad_request'],
  [413, 'payload_too_large'],
  [422, 'invalid_input'],
])(
  'an operation that makes its batch fail with %i is rejected alone',
  async (status, code) => {
    const harness = await createSyncedHarness();
    await harness.engine.enqueueOperations(buildLogSaves(5));
    harness.adaptersByPath['/sync'] = async request =>
      request.data.includes('log-2')
        ? settleRequest(request, status, {code, detail: ''})
        : harness.api.adapter(request);

    await harness.engine.sync();

    expect(harness.api.records.logs.map(log => log.id)).toEqual([
      'log-0',
      'log-1',
      'log-3',
      'log-4',
    ]);
    expect(harness.state).toMatchObject({
      error: null,
      outbox: [
        {
          operation: {payload: {id: 'log-2'}},
          result: {status: 'rejected', errorCode: code},
        },
      ],
    });
  },
);
