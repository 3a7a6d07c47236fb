import { SourceError } from '../fetching/sourceError';

export const UPDATE = "Update yt-dlp on the server's computer, and try again.";
const MAX_READ_CHARS = 2000;
const MAX_QUOTED_CHARS = 200;

// What yt-dlp's last error says, and what the household can do about it.
const ADVICE = [
  [/no such option/, `The server's yt-dlp is too old. ${UPDATE}`],
  [
    /not a bot|HTTP Error 429|try again later/i,
    'YouTube is turning this server away for now. Try again in an hour.',
  ],
  [
    /confirm your age|age-restricted/i,
    'YouTube shows this only to people who have signed in.',
  ],
  [
    /members-only|channel's members|Private video/i,
    'This video is private, or only for members of the channel.',
  ],
  [/live event will begin|Premieres in/i, 'This broadcast has not begun yet.'],
  [/live event has ended/i, 'This broadcast has ended.'],
  [
    /Video unavailable|has been removed/i,
    'YouTube no longer offers this video.',
  ],
  [
    /HTTP Error 404|does not exist/i,
    'YouTube has no such channel. Check its address or handle.',
  ],
  [
    /getaddrinfo|name resolution|Failed to resolve|unreachable|timed out/i,
    "The server can't reach YouTube. Check its internet connection.",
  ],
];

function messageFor({ code, killed, stderr = '' }) {
  if (['ENOENT', 'EACCES'].includes(code)) {
    return "YouTube needs the program yt-dlp. Install it on the server's computer, on the PATH, and try again.";
  }
  if (killed) {
    return 'YouTube took too long to answer. Try again.';
  }
  const lastLine = stderr.trim().split('\n').at(-1).slice(0, MAX_READ_CHARS);
  const [, advice] = ADVICE.find(([pattern]) => pattern.test(lastLine)) ?? [];
  if (advice) {
    return advice;
  }
  if (/JavaScript runtime/.test(stderr)) {
    return "yt-dlp needs Deno for YouTube. Install it on the server's computer, on the PATH, and try again.";
  }
  const quoted = lastLine
    .replace(/^ERROR: (\[.*?\] [^:]*: )?|; please report.*/g, '')
    .replace(/\w+:\/\/\S+/g, '…');
  return `yt-dlp failed: "${
    quoted.slice(0, MAX_QUOTED_CHARS) || 'no answer'
  }". YouTube changes often. ${UPDATE}`;
}

/** The SourceError for a run of yt-dlp that failed. */
export function explainFailure(error) {
  const isMissingTab = /does not have a \w+ tab/.test(error.stderr);
  return Object.assign(new SourceError(messageFor(error)), { isMissingTab });
}
