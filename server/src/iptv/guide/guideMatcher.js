import { foldName } from '../../reading/text';

const QUALITY_MARKS =
  /\[[^[\]]*\]|\b(?:[FU]?HD|SD|4K|HEVC|H\.?26[45]|\d{3,4}[pi]|[56]0 ?fps)\b/gi;
const COUNTRY_PREFIX = /^\|?[A-Z]{2,3} ?[:|]/;

// A piece of a parser's text keeps all of that text in memory, and a copy does not.
const copyOf = text => Buffer.from(text).toString();

const idSign = id => copyOf(`id ${id.trim().normalize().toLowerCase()}`);
const nameSign = name => `name ${foldName(name)}`;
const looseSign = name =>
  `like ${foldName(name.normalize('NFKC').replace(QUALITY_MARKS, ''))}`;

/** What a playlist's channel may be known by in a guide, surest first. */
function signsOf({ guideId, guideName, name }) {
  const given = [guideName, name].filter(Boolean);
  const names = [
    ...new Set([
      ...given,
      ...given.map(one => one.replace(COUNTRY_PREFIX, '')),
    ]),
  ];
  return [
    ...(guideId ? [idSign(guideId)] : []),
    ...names.map(nameSign),
    ...names.map(looseSign),
  ];
}

/**
 * Pairs a playlist's channels with a guide's listings while the guide streams
 * past, so that programmes which nobody can watch are never stored.
 */
export class GuideMatcher {
  #wanted;
  #listingById = new Map();
  #listingsBySign = new Map();

  /** Takes `[{ id, guideId, guideName, name, shiftHours }]`. */
  constructor(channels) {
    this.channels = channels.map(({ id, shiftHours, ...names }) => ({
      id,
      shiftHours,
      signs: signsOf(names),
    }));
    this.#wanted = new Set(this.channels.flatMap(channel => channel.signs));
  }

  /** Notes a `<channel>`. */
  declare(id, names) {
    const signs = [idSign(id), ...names.map(nameSign), ...names.map(looseSign)];
    const wanted = signs.filter(sign => this.#wanted.has(sign));
    if (wanted.length === 0) {
      return;
    }
    const listing = this.#listingById.get(idSign(id)) ?? {
      no: this.#listingById.size,
    };
    this.#listingById.set(idSign(id), listing);
    for (const sign of wanted) {
      const others = this.#listingsBySign.get(sign) ?? [];
      others.push(listing);
      this.#listingsBySign.set(sign, others);
    }
  }

  /** The number under which to store a programme of this `<channel>`, or null. */
  admit(id) {
    if (!this.#listingById.has(idSign(id))) {
      this.declare(id, [id]);
    }
    const listing = this.#listingById.get(idSign(id));
    if (listing) {
      listing.hasProgrammes = true;
    }
    return listing?.no ?? null;
  }

  /** `[{ itemId, listingNo, shiftHours }]` for the channels that have programmes. */
  links() {
    return this.channels.flatMap(({ id, signs, shiftHours }) => {
      const listing = signs
        .map(sign =>
          this.#listingsBySign.get(sign)?.find(one => one.hasProgrammes),
        )
        .find(Boolean);
      return listing ? { itemId: id, listingNo: listing.no, shiftHours } : [];
    });
  }
}
