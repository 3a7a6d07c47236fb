import { foldName } from '../../reading/text';

const QUALITY_MARKS =
  /\[[^[\]]*\]|\b(?:[FU]?HD|SD|4K|HEVC|H\.?26[45]|\d{3,4}[pi]|[56]0 ?fps)\b/gi;
const COUNTRY_PREFIX = /^\|?[A-Z]{2,3} ?[:|]/;
const MAX_NAMESAKES = 20;
const NONE = [];

const idSign = id => `id ${id.trim().normalize().toLowerCase()}`;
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
  #listingById = new Map();
  // Its keys are all that the playlist's channels may be known by.
  #listingsBySign = new Map();

  /** Takes `[{ id, guideId, guideName, name, shiftHours }]`. */
  constructor(channels) {
    this.channels = channels;
    for (const channel of channels) {
      signsOf(channel).forEach(sign => this.#listingsBySign.set(sign, NONE));
    }
  }

  /** Notes a `<channel>`, and gives its listing if some channel may want it. */
  declare(id, names) {
    const signs = [idSign(id), ...names.map(nameSign), ...names.map(looseSign)];
    const wanted = signs.filter(
      sign => this.#listingsBySign.get(sign)?.length < MAX_NAMESAKES,
    );
    if (wanted.length === 0) {
      return null;
    }
    const listing = this.#listingById.get(idSign(id)) ?? {
      no: this.#listingById.size,
      hasProgrammes: false,
    };
    this.#listingById.set(idSign(id), listing);
    for (const sign of wanted) {
      this.#listingsBySign.set(
        sign,
        this.#listingsBySign.get(sign).concat(listing),
      );
    }
    return listing;
  }

  /** The number under which to store a programme of this `<channel>`, or null. */
  admit(id) {
    const listing = this.#listingById.get(idSign(id)) ?? this.declare(id, [id]);
    if (listing) {
      listing.hasProgrammes = true;
    }
    return listing?.no ?? null;
  }

  /** `[{ itemId, listingNo, shiftHours }]` for the channels that have programmes. */
  links() {
    return this.channels.flatMap(channel => {
      const listing = signsOf(channel)
        .flatMap(sign => this.#listingsBySign.get(sign))
        .find(one => one.hasProgrammes);
      const { id: itemId, shiftHours } = channel;
      return listing ? { itemId, listingNo: listing.no, shiftHours } : [];
    });
  }
}
