import axios, {
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {Operation, OperationResult} from '../../src/services/sync';
import {NETWORK_FAULTS} from '../networkFaults';
import type {Random} from './Random';

const FAULT_PERCENTAGE = 12;

const sendHttpRequest = axios.getAdapter('http');

/** One arrival of an operation at the server. */
export interface Delivery {
  operation: Operation;
  result: OperationResult;
}

interface Exchange {
  request: InternalAxiosRequestConfig;
  /** Set once the server has handled the request. */
  response?: AxiosResponse;
  settle(response: AxiosResponse | Promise<AxiosResponse>): void;
}

/** Holds every request and response until the simulation delivers or drops it. */
export class SimulatedNetwork {
  /** In the server's commit order, replays included. */
  readonly deliveries: Delivery[] = [];
  private exchanges: Exchange[] = [];
  private readonly syncRequests: InternalAxiosRequestConfig[] = [];
  private isReliable = true;

  constructor(private readonly random: Random) {}

  readonly adapter: AxiosAdapter = request => {
    if (this.isReliable) {
      return this.forwardRequest(request);
    }
    if (request.url === '/sync') {
      this.syncRequests.push(request);
    }
    return new Promise(settle => this.exchanges.push({request, settle}));
  };

  enableFaults(): void {
    this.isReliable = false;
  }

  /** Times out the held exchanges, and forwards later requests at once. */
  disableFaults(): void {
    this.isReliable = true;
    for (const {request, settle} of this.exchanges.splice(0)) {
      settle(NETWORK_FAULTS['a timeout'](request));
    }
  }

  /** Delivers or drops one held request or response. */
  async advanceExchange(): Promise<void> {
    if (this.exchanges.length === 0) {
      return;
    }
    const exchange = this.random.pickItem(this.exchanges);
    if (this.random.generateBoolean(FAULT_PERCENTAGE)) {
      const faultAdapter = this.random.pickItem(Object.values(NETWORK_FAULTS));
      exchange.settle(faultAdapter(exchange.request));
    } else if (exchange.response) {
      exchange.settle(exchange.response);
    } else {
      exchange.response = await this.forwardRequest(exchange.request);
      return;
    }
    this.exchanges = this.exchanges.filter(other => other !== exchange);
  }

  /** Delivers any earlier `/sync` request, whether it was delivered or dropped at the time. */
  async replayRequest(): Promise<void> {
    if (this.syncRequests.length > 0) {
      await this.forwardRequest(this.random.pickItem(this.syncRequests));
    }
  }

  private async forwardRequest(request: InternalAxiosRequestConfig) {
    const response = await sendHttpRequest(request);
    if (request.url === '/sync') {
      const operations: Operation[] = JSON.parse(request.data).operations;
      const {results} = JSON.parse(response.data);
      operations.forEach((operation, index) =>
        this.deliveries.push({operation, result: results[index]}),
      );
    }
    return response;
  }
}
