import fs from 'node:fs/promises';
import path from 'node:path';
import { writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { waitFor } from '../support/waitFor';
import { startCinema } from '../streaming/support/cinema';

/** A cinema (see streaming/support) with helpers for downloads, which take a movie's title. */
export async function startDepot(makers, { enriches = false } = {}) {
  const cinema = await startCinema(makers, { enriches });
  const { server } = cinema;

  const ask = async (title, request, phone = server.owner) =>
    phone.post(`/downloads/${await cinema.idOf(title)}`, request);

  const until = (isWanted, asking) =>
    waitFor(async () => {
      const { status, body } = await asking();
      if (status !== 200) {
        throw new Error(`Asking gave ${status}: ${body.message}`);
      }
      return isWanted(body) && body;
    });

  const untilReady = asking => until(({ state }) => state === 'ready', asking);
  const get = ({ url }, headers) => fetch(cinema.addressOf(url), { headers });
  const bytesOf = async offer =>
    Buffer.from(await (await get(offer)).arrayBuffer());

  return {
    ...cinema,
    ask,
    until,
    untilReady,
    get,
    bytesOf,
    ready: (...args) => untilReady(() => ask(...args)),
    save: async offer =>
      writeFile(
        path.join(scratchFolder(), path.basename(offer.url)),
        await bytesOf(offer),
      ),
    preparedIds: () =>
      fs.readdir(path.join(server.settings.dataDir, 'downloads')),
  };
}
