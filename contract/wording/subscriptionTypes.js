const address = (name, label, hint) => ({ name, label, hint, isAddress: true });
const optionalName = hint => ({
  name: 'title',
  label: 'Name (optional)',
  hint,
});

/** How the app speaks of each type of subscription, and the fields of its form. */
export const ABOUT_TYPE = {
  podcast: {
    heading: 'Podcasts',
    name: 'podcast',
    holds: 'episode',
    emptyTitle: 'No podcasts yet',
    promise:
      'New episodes arrive by themselves, and everyone keeps their own place.',
    fields: [
      address(
        'sourceUrl',
        'Feed or website address',
        "A website's feed is found for you.",
      ),
    ],
  },
  radio: {
    heading: 'Radio',
    name: 'station',
    emptyTitle: 'No radio stations yet',
    promise: 'Stations play in the background, and show the song that is on.',
    fields: [
      address(
        'sourceUrl',
        'Stream address',
        'A stream, or a .pls, .m3u or .m3u8 file.',
      ),
      optionalName('For a station that does not announce its own.'),
    ],
  },
  iptv: {
    heading: 'IPTV',
    name: 'playlist',
    holds: 'channel',
    emptyTitle: 'No TV channels yet',
    promise: "Your provider's channels play here, with their programme guide.",
    fields: [
      address(
        'sourceUrl',
        'Playlist address',
        'An M3U playlist. Any password in it stays on the server.',
      ),
      address(
        'guideUrl',
        'Guide address (optional)',
        'An XMLTV guide, plain or compressed.',
      ),
      optionalName("Such as the provider's."),
    ],
  },
  youtube: {
    heading: 'YouTube',
    name: 'channel',
    holds: 'video',
    emptyTitle: 'No YouTube channels yet',
    promise: "A channel's videos and live broadcasts play through your server.",
    fields: [
      address('sourceUrl', 'Channel', 'Its address, its @handle or its id.'),
    ],
  },
};
