import dayjs from 'dayjs';
import { CHANNELS } from './lineup';

const DAYS = 4;

const stamp = time => time.format('YYYYMMDDHHmmss ZZ');

function* programmesOf({ name, programmes }, no) {
  let start = dayjs().startOf('day').subtract(1, 'day');
  const end = start.add(DAYS, 'day');
  for (let turn = 0; programmes.length > 0 && start < end; turn += 1) {
    const [title, minutes] = programmes[turn % programmes.length];
    const stop = start.add(minutes, 'minute');
    const times = `start="${stamp(start)}" stop="${stamp(stop)}"`;
    yield `<programme channel="${no}" ${times}>
      <title>${title}</title><desc>${minutes} unhurried minutes, made for ${name}.</desc>
    </programme>`;
    start = stop;
  }
}

/** The XMLTV guide of the stand-in provider, from yesterday on. */
export function guideXml() {
  const programmes = CHANNELS.flatMap((channel, no) => [
    ...programmesOf(channel, no),
  ]);
  return `<tv>${programmes.join('\n')}</tv>`;
}
