import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import {upsertRows} from '../src/domain/collections';
import type {ClubRecords} from '../src/domain/records';
import {serializeInstant} from '../src/domain/slots';
import type {Clock} from '../src/platform/device';
import {ApiError} from '../src/services/errors';
import type {Changes, Operation, OperationResult} from '../src/services/sync';
import {overlayOutbox} from '../src/sync/overlay';
import {USER_ID} from './builders';
import {settleRequest} from './networkFaults';

/** Returns the response body, or throws an `ApiError`. */
type RouteHandler = (request: InternalAxiosRequestConfig) => unknown;

/** One club behind `/sync` and `/changes`. It enforces no rule: a test chooses each rejection. */
export class InMemoryApi {
  /** While true, every route responds with 503. */
  isUnavailable = false;
  /** While set, every new operation is rejected with this code. */
  rejectionCode: string | null = null;
  epoch = 'epoch-1';
  readonly appliedOperations: Operation[] = [];
  /** Keyed by method and path. Tests add the other routes that they need. */
  readonly routes: Record<string, RouteHandler> = {
    'POST /sync': ({data}) => ({
      results: JSON.parse(data).operations.map(this.applyOperation),
    }),
    'GET /changes': () => this.buildChanges(),
  };

  private readonly resultsById = new Map<string, OperationResult>();
  private readonly requests: {route: string; data?: string}[] = [];
  private version = 1;

  constructor(
    public records: ClubRecords,
    private readonly clock: Clock,
  ) {}

  readonly adapter: AxiosAdapter = async config => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    this.requests.push({route, data: config.data});
    try {
      const body = await this.findHandler(route)(config);
      return settleRequest(config, body === undefined ? 204 : 200, body);
    } catch (error) {
      if (error instanceof ApiError) {
        const {status, code, message} = error;
        return settleRequest(config, status, {code, detail: message});
      }
      throw new AxiosError(String(error), undefined, config);
    }
  };

  /** Returns the JSON body of each request to `route`, failed ones included; null for no body. */
  listRequestBodies(route: string): unknown[] {
    return this.requests
      .filter(request => request.route === route)
      .map(({data}) => JSON.parse(data ?? 'null'));
  }

  private findHandler(route: string): RouteHandler {
    if (this.isUnavailable) {
      throw new ApiError(503, 'service_unavailable', 'isUnavailable=true');
    }
    if (!this.routes[route]) {
      throw new ApiError(404, 'unknown_route', `route=${route} has no handler`);
    }
    return this.routes[route];
  }

  private readonly applyOperation = (operation: Operation): OperationResult => {
    const storedResult = this.resultsById.get(operation.id);
    if (storedResult) {
      return storedResult;
    }
    const result: OperationResult = {
      id: operation.id,
      status: this.rejectionCode ? 'rejected' : 'applied',
      errorCode: this.rejectionCode,
      detail: null,
    };
    this.resultsById.set(operation.id, result);
    if (result.status === 'applied') {
      this.appliedOperations.push(operation);
      this.storeRecords(
        overlayOutbox(
          this.records,
          [
            {
              id: operation.id,
              operation,
              result,
              createdAtMs: this.clock.getTimeMs(),
            },
          ],
          USER_ID,
        ),
      );
    }
    return result;
  };

  /** Keeps a tombstone for each booking and log that `records` no longer has. */
  private storeRecords(records: ClubRecords): void {
    const {bookings, logs} = this.records;
    this.records = {
      ...records,
      bookings: upsertRows(
        bookings.map(booking => ({...booking, status: 'cancelled'})),
        records.bookings,
      ),
      logs: upsertRows(
        logs.map(log => ({...log, deleted: true})),
        records.logs,
      ),
    };
    this.version += 1;
  }

  private buildChanges(): Changes {
    return {
      ...this.records,
      epoch: this.epoch,
      cursor: this.version,
      logsCursor: this.version,
      hasMore: false,
      serverTime: serializeInstant(this.clock.getTimeMs()),
    };
  }
}
