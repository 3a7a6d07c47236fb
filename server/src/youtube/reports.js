import { z } from 'zod';
import { SourceError } from '../fetching/sourceError';
import { webUrl } from '../fetching/webUrl';
import { cleanLine, cleanProse } from '../reading/text';
import { UPDATE } from './explainFailure';

const MAX_DURATION_SEC = 1e7;
const MAX_TIMESTAMP_SEC = 1e10;

// What yt-dlp leaves out, or gives in a form that it never used to, is null.
const maybe = schema => schema.nullable().catch(null);
const listOf = schema =>
  z
    .array(maybe(schema))
    .catch([])
    .transform(list => list.filter(Boolean));

const line = z.string().transform(cleanLine).pipe(z.string());
const prose = z.string().transform(cleanProse);
const address = z
  .string()
  .transform(text => webUrl(text)?.href)
  .pipe(z.string());
const seconds = z.number().min(0).max(MAX_DURATION_SEC);
const timestamp = z.number().positive().max(MAX_TIMESTAMP_SEC);

const pictures = listOf(
  z.object({
    url: address,
    id: maybe(line),
    width: maybe(z.number()),
    height: maybe(z.number()),
  }),
);

/** A channel's tab, from `--flat-playlist`. */
export const LISTING = z.object({
  id: maybe(line),
  channel_id: maybe(line),
  channel: maybe(line),
  uploader: maybe(line),
  title: maybe(line),
  description: maybe(prose),
  thumbnails: pictures,
  entries: listOf(
    z.object({
      id: maybe(line),
      url: address,
      title: maybe(line),
      description: maybe(prose),
      duration: maybe(seconds),
      timestamp: maybe(timestamp),
      thumbnails: pictures,
      live_status: maybe(line),
      availability: maybe(line),
    }),
  ),
});

const format = z.object({
  url: maybe(address),
  http_headers: z.record(z.string(), z.string()).catch({}),
  available_at: maybe(timestamp),
});

/** A video, which is a format itself or has `requested_formats` for picture and sound. */
export const DETAILS = format.extend({
  live_status: maybe(line),
  requested_formats: maybe(z.array(format).min(1)),
  chapters: maybe(
    z.array(
      z.object({ start_time: seconds, end_time: seconds, title: maybe(line) }),
    ),
  ),
});

/** The parts that are used of what yt-dlp printed, with its text fit to store. */
export function readReport(schema, printed) {
  try {
    return schema.parse(JSON.parse(printed));
  } catch {
    throw new SourceError(`yt-dlp's answer can't be read. ${UPDATE}`);
  }
}
