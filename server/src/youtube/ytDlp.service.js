import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { Config } from '../core/config';
import { explainFailure } from './explainFailure';
import { DETAILS, LISTING, readReport } from './reports';

const TIMEOUT_MS = 60_000;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

const WHOLE_FILE = '[protocol^=http][protocol!*=dash]';

/** Formats as yt-dlp spells them. Every phone plays H.264 and AAC unconverted. */
export const FORMATS = {
  recorded: [
    `bestvideo[vcodec^=avc1]${WHOLE_FILE}+bestaudio[acodec^=mp4a]${WHOLE_FILE}`,
    `best${WHOLE_FILE}`,
    `bestvideo${WHOLE_FILE}+bestaudio${WHOLE_FILE}`,
  ].join('/'),
  live: 'best[protocol^=m3u8][height<=?1080]/best',
};

/** Asks yt-dlp what YouTube has. The media itself comes through the Fetcher. */
@Injectable()
@Dependencies(Config)
export class YtDlpService {
  constructor(config) {
    this.command = config.ytDlpCommand;
    this.optionsFile = config.dataPath('yt-dlp.conf');
    this.cacheFolder = config.dataPath('yt-dlp');
  }

  /** A page's own details and its first `count` entries, none of which is opened. */
  async list(url, { count, signal }) {
    const options = [
      ...['--flat-playlist', '--playlist-items', `1:${count}`],
      ...['--extractor-args', 'youtubetab:approximate_date'],
    ];
    return readReport(LISTING, await this.#run(url, options, signal));
  }

  /** A video's details, with the addresses of the chosen `format`. */
  async inspect(url, { format, signal }) {
    const options = ['--no-playlist', '--format', format];
    return readReport(DETAILS, await this.#run(url, options, signal));
  }

  async #run(url, options, signal) {
    const [program, ...leading] = this.command;
    const args = [
      ...leading,
      // Someone's own settings could rename, download or print other things.
      '--ignore-config',
      ...(existsSync(this.optionsFile)
        ? ['--config-locations', this.optionsFile]
        : []),
      ...['--cache-dir', this.cacheFolder],
      ...['--js-runtimes', `node:${process.execPath}`],
      ...['--dump-single-json', ...options, '--', url],
    ];
    try {
      const { stdout } = await promisify(execFile)(program, args, {
        signal,
        timeout: TIMEOUT_MS,
        maxBuffer: MAX_OUTPUT_BYTES,
        windowsHide: true,
      });
      return stdout;
    } catch (error) {
      throw explainFailure(error);
    }
  }
}
