import {randomUUID} from 'node:crypto';
import {splitIntoChunks} from '../../src/domain/collections';
import type {Role} from '../../src/domain/records';
import type {DateSlot} from '../../src/domain/slots';
import type {Credentials} from '../../src/services/auth';
import {createApiClient, type ApiClient} from '../../src/services/client';
import {createClub, saveBoundary} from '../../src/services/clubs';
import {fetchChanges, sendOperations} from '../../src/services/sync';
import type {OperationInput} from '../../src/sync/operations';
import {MAX_OPERATION_COUNT} from '../../src/sync/sendBatch';

/** Every test starts on a Saturday at 05:12 club time. */
export const START_TIME = '2026-11-14T05:12:00-05:00';
export const TODAY = '2026-11-14';
export const TOMORROW = '2026-11-15';
export const CLUB_TIMEZONE = 'America/New_York';

const BOUNDARY = [
  {lat: 37.999, lng: -78.94},
  {lat: 37.999, lng: -78.935},
  {lat: 37.995, lng: -78.935},
  {lat: 37.995, lng: -78.94},
];
const STAND_POSITIONS = [
  {lat: 37.9982, lng: -78.9388},
  {lat: 37.9958, lng: -78.9362},
];

/** A signed-in user. `clubId` is the club that their operations and their device use. */
export interface TestUser extends Credentials {
  client: ApiClient;
  clubId?: string;
}

export type TestMember = Required<TestUser>;

/** Arranges and inspects server state through the API and its `/dev` routes. */
export class TestApi {
  readonly dev: ApiClient;

  constructor(readonly url: string) {
    this.dev = createApiClient({baseUrl: `${url}/dev`});
  }

  async createUser(displayName: string): Promise<TestUser> {
    return this.attachClient(
      (await this.dev.post('/users', {displayName})).data,
    );
  }

  async addMember(
    clubId: string,
    displayName: string,
    role: Role = 'member',
  ): Promise<TestMember> {
    const {data} = await this.dev.post('/users', {displayName, clubId, role});
    return {...this.attachClient(data), clubId};
  }

  /** Returns Sam Hollis, the owner of a new "Creek Lease" that has no boundary and no stands. */
  async createEmptyClub(): Promise<TestMember> {
    const owner = await this.createUser('Sam Hollis');
    const club = await createClub(owner.client, {
      name: 'Creek Lease',
      timezone: CLUB_TIMEZONE,
    });
    return {...owner, clubId: club.id};
  }

  /** Creates "Creek Lease" with a boundary, "Stand 1", "Stand 2" and the member Dale Walker. */
  async createClub() {
    const owner = await this.createEmptyClub();
    const stands = STAND_POSITIONS.map((position, index) => ({
      ...position,
      id: randomUUID(),
      name: `Stand ${index + 1}`,
      type: 'ladder' as const,
      updatedAt: START_TIME,
    }));
    await saveBoundary(owner.client, owner.clubId, BOUNDARY);
    await this.applyOperations(
      owner,
      stands.map(payload => ({type: 'stand.save', payload})),
    );
    return {
      clubId: owner.clubId,
      owner,
      member: await this.addMember(owner.clubId, 'Dale Walker'),
      stands,
    };
  }

  /** Creates a copy of the seeded club, with its two seasons of logs. */
  async createDemoClub() {
    const {data} = await this.dev.post<{
      clubId: string;
      owner: Credentials;
      admin: Credentials;
      members: Credentials[];
    }>('/demo-clubs');
    const [owner, admin, ...members] = [
      data.owner,
      data.admin,
      ...data.members,
    ].map((credentials): TestMember => ({
      ...this.attachClient(credentials),
      clubId: data.clubId,
    }));
    return {clubId: data.clubId, owner, admin, members};
  }

  /** Throws if an operation is rejected. */
  async applyOperations(
    {client, clubId}: TestMember,
    inputs: OperationInput[],
  ) {
    for (const batch of splitIntoChunks(inputs, MAX_OPERATION_COUNT)) {
      const results = await sendOperations(
        client,
        clubId,
        batch.map(input => ({...input, id: randomUUID()})),
      );
      const rejection = results.find(result => result.status === 'rejected');
      if (rejection) {
        throw new Error(
          `operation was rejected with errorCode=${rejection.errorCode}`,
        );
      }
    }
  }

  async createBooking(member: TestMember, standId: string, dateSlot: DateSlot) {
    const id = randomUUID();
    await this.applyOperations(member, [
      {type: 'booking.create', payload: {id, standId, ...dateSlot}},
    ]);
    return id;
  }

  fetchChanges({client, clubId}: TestMember) {
    return fetchChanges(client, clubId, {since: 0, logsSince: 0});
  }

  /** The server's clock runs on from `time`. A device follows it at its next pull. */
  async setClock(time: string) {
    await this.dev.put('/clock', {time});
  }

  async runJobs() {
    await this.dev.post('/job-runs');
  }

  async listEmails(recipient: string | null) {
    const {data} =
      await this.dev.get<{recipient: string; subject: string; body: string}[]>(
        '/emails',
      );
    return data.filter(email => email.recipient === recipient);
  }

  private attachClient(credentials: Credentials): TestUser {
    return {
      ...credentials,
      client: createApiClient({baseUrl: this.url, token: credentials.token}),
    };
  }
}
