import fs from 'node:fs/promises';
import path from 'node:path';
import sql from 'sql-template-tag';
import { AVATARS } from '../../../contract/avatars';
import { NO_LIMITS } from '../../../contract/profiles';
import { Clock } from '../../src/core/clock';
import { Database } from '../../src/core/database';
import { EnrichmentService } from '../../src/enrich/enrichment.service';
import { PairingService } from '../../src/pairing/pairing.service';
import { hashPin } from '../../src/profiles/pins';
import { ProfilesRepository } from '../../src/profiles/profiles.repository';
import { describeProfile } from '../../src/profiles/profiles.service';
import { startServer } from '../../src/startServer';
import { madeOnce } from './madeOnce';
import { createPhone } from './phone';
import { databaseForServer, scratchDatabase, scratchFolder } from './scratch';

// The mDNS library replaces Node's way of writing stack traces with one that takes
// seconds to read the tests' source maps, and supertest takes a trace for each request.
delete Error.prepareStackTrace;

export const OWNER_PIN = '4821';

async function ownersPinHash() {
  const folder = await madeOnce("the owner's PIN", async into =>
    fs.writeFile(path.join(into, 'hash'), await hashPin(OWNER_PIN)),
  );
  return fs.readFile(path.join(folder, 'hash'), 'utf8');
}

/** A clock that runs, and that a test can move. */
export class MovableClock extends Clock {
  #aheadMs = 0;

  now() {
    return new Date(Date.now() + this.#aheadMs);
  }

  advance(ms) {
    this.#aheadMs += ms;
  }
}

/** The real server on loopback, with a database and a data folder of its own. */
class TestServer {
  clock = new MovableClock();
  #enriches;
  #running;

  /**
   * It takes the server's settings. With `enriches: false`, the work that follows
   * a scan (probing, artwork, previews, intros) never starts in the background.
   */
  constructor(database, { enriches = true, ...settings } = {}) {
    this.#enriches = enriches;
    this.database = database;
    this.settings = {
      databaseUrl: database.url,
      host: '127.0.0.1',
      port: 0,
      consolePort: 0,
      dataDir: scratchFolder(),
      logLevel: 'error',
      hardwareEncoders: [],
      // The day's backup would otherwise land in whichever test runs after a minute.
      backupCheckMs: 24 * 3600_000,
      ...settings,
    };
  }

  async switchOn() {
    this.#running = await startServer(this.settings, {
      clock: this.clock,
      // A restore starts a new app.
      onStart: app => {
        this.app = app;
      },
    });
    this.url = this.#running.url;
    // `consoleLink` is as the server prints it, and `desk` calls the console's routes.
    this.consoleLink = this.#running.consoleUrl;
    const { origin, searchParams } = new URL(this.consoleLink);
    this.consoleUrl = origin;
    this.desk = createPhone(`${origin}/api`, {
      token: searchParams.get('secret'),
    });
    this.db = this.app.get(Database);
    this.stranger = createPhone(this.url);
    this.settings.port = Number(new URL(this.url).port);
    if (!this.#enriches) {
      this.app.get(EnrichmentService).holdDuring(() => new Promise(() => {}));
    }
  }

  /** Stops it and keeps its data, so that it can be switched on again. */
  async switchOff() {
    await this.#running?.stop();
    this.#running = null;
  }

  async restart() {
    await this.switchOff();
    await this.switchOn();
  }

  async stop() {
    await this.switchOff();
    this.database.drop();
  }

  /** A newly paired phone, with no profile open. */
  async pairPhone(deviceName = 'Test phone') {
    const { code } = await this.app.get(PairingService).createCode();
    const { body } = await this.stranger
      .post('/pair', { deviceName, code })
      .expect(201);
    return createPhone(this.url, { token: body.token });
  }

  /** The same phone, with the profile open. */
  async openProfile(phone, profile, pin) {
    await phone.post(`/profiles/${profile.id}/session`, { pin }).expect(200);
    return createPhone(this.url, { token: phone.token, profile });
  }

  async addOwner() {
    const phone = await this.pairPhone("Owner's phone");
    const { body } = await phone
      .post('/profiles', { name: 'Owner', pin: OWNER_PIN })
      .expect(201);
    this.owner = await this.openProfile(phone, body, OWNER_PIN);
  }

  /** Like `addOwner` on a new server, but without hashing the PIN twice, which is slow. */
  async seedOwner() {
    const { token } = await this.pairPhone("Owner's phone");
    const device = await this.db.one(sql`select id from devices`);
    const profiles = this.app.get(ProfilesRepository);
    const row = await profiles.add({
      ...NO_LIMITS,
      name: 'Owner',
      avatar: AVATARS[0],
      isOwner: true,
      pinHash: await ownersPinHash(),
    });
    await profiles.setOpenProfile(device.id, row.id);
    this.owner = createPhone(this.url, {
      token,
      profile: describeProfile(row),
    });
  }

  /** A phone with a new profile open, such as `{ name: 'Kid', ageLimit: 7 }`. */
  async addViewer(fields = {}) {
    const { body } = await this.owner
      .post('/profiles', { name: 'Viewer', ...fields })
      .expect(201);
    return this.openProfile(await this.pairPhone(), body, fields.pin);
  }
}

/** A server with an empty database, which has yet to be switched on. */
export const prepareServer = async settings =>
  new TestServer(await scratchDatabase(), settings);

/** A server that nothing has paired with yet. */
export async function startNewServer(settings) {
  const server = new TestServer(await databaseForServer(), settings);
  await server.switchOn();
  return server;
}

/** A server whose `owner` is a paired phone with the owner's profile open. */
export async function startTestServer(settings) {
  const server = await startNewServer(settings);
  await server.seedOwner();
  return server;
}
