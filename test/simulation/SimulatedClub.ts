import sharp from 'sharp';
import {
  START_TIME,
  type TestApi,
  type TestMember,
} from '../../e2e/support/TestApi';
import {HOUR_MS, MINUTE_MS, serializeInstant} from '../../src/domain/slots';
import {FakeClock} from '../fakes/FakeClock';
import {generateLog, generateStand} from './operationGenerators';
import type {Random} from './Random';

const STAND_COUNT = 3;

async function freezeServerClock(api: TestApi, time: string) {
  await api.dev.put('/clock', {time, isFrozen: true});
}

/** A club on the real server, and the changes to it that pass through no outbox. */
export class SimulatedClub {
  /** Equal to the server's clock, which moves only in `advanceTime`. */
  readonly clock = new FakeClock(START_TIME);

  private constructor(
    private readonly api: TestApi,
    private readonly random: Random,
    readonly owner: TestMember,
    readonly otherMembers: TestMember[],
    private readonly standIds: string[],
  ) {}

  static async createClub(api: TestApi, random: Random) {
    await freezeServerClock(api, START_TIME);
    const owner = await api.createEmptyClub();
    const stands = Array.from({length: STAND_COUNT}, () =>
      generateStand(random, START_TIME),
    );
    await api.applyOperations(owner, [
      ...stands.map(payload => ({type: 'stand.save' as const, payload})),
      {
        type: 'log.save',
        payload: generateLog(random, stands[0].id, START_TIME),
      },
    ]);
    const otherMembers = [
      await api.addMember(owner.clubId, 'Ruth Alden', 'admin'),
      await api.addMember(owner.clubId, 'Dale Walker'),
      await api.addMember(owner.clubId, 'Lee Marsh'),
    ];
    const standIds = stands.map(stand => stand.id);
    const club = new SimulatedClub(api, random, owner, otherMembers, standIds);
    await club.uploadPhoto();
    return club;
  }

  async advanceTime(
    durationMs = this.random.pickItem([500, 30_000, 10 * MINUTE_MS]),
  ) {
    this.clock.advanceTime(durationMs);
    await freezeServerClock(this.api, serializeInstant(this.clock.getTimeMs()));
  }

  /** Often passes the end of a slot, so that the jobs close check-ins. They also fill in weather. */
  async skipHours() {
    await this.advanceTime(this.random.generateInteger(4, 20) * HOUR_MS);
    await this.api.runJobs();
  }

  async archiveOrRestoreStand() {
    const standId = this.random.pickItem(this.standIds);
    const action = this.random.pickItem(['archive', 'restore']);
    await this.owner.client.post(
      `/clubs/${this.owner.clubId}/stands/${standId}/${action}`,
    );
  }

  async changeRole() {
    const {user} = this.random.pickItem(this.otherMembers);
    await this.owner.client.patch(
      `/clubs/${this.owner.clubId}/members/${user.id}`,
      {role: this.random.pickItem(['admin', 'member'])},
    );
  }

  /** Replaces the club's epoch, by purging the account of a new member. */
  async replaceEpoch() {
    const member = await this.api.addMember(this.owner.clubId, 'Pat Nolan');
    await member.client.delete('/me');
    await this.api.runJobs();
  }

  async uploadPhoto() {
    const {logs} = await this.api.fetchChanges(this.owner);
    const log = this.random.pickRow(logs.filter(({deleted}) => !deleted));
    if (log) {
      const image = sharp({
        create: {width: 8, height: 8, channels: 3, background: 'green'},
      });
      const form = new FormData();
      form.set('id', this.random.generateId());
      form.set('logId', log.id);
      form.set(
        'file',
        new Blob([new Uint8Array(await image.jpeg().toBuffer())]),
      );
      await this.owner.client.post('/photos', form);
    }
  }
}
