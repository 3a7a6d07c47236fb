// The import rules of docs/architecture.md, which `npm run lint` checks.

// A folder may import only from those that stand before it, so none can lie in a
// loop. Reorder them freely. The cruiser's own rule for folder loops would not
// do, since it misses a loop that passes through a subfolder.
const SERVER_FOLDERS = `
  core formats http ffmpeg jobs clock
  access remote identity discovery
  fetching gateway reading locations details edits enrich
  media images derived artwork intros previews subtitles streaming playback
  items library search favorites history progress playlists
  music photos recommendations home channels downloads
  scanner sources studio
  subscriptions live podcasts youtube radio iptv
  profiles imports backup pairing console`;

const APP_FOLDERS = `
  utils theme lib platform api storage stores session
  playback downloads playlists channels live
  hooks components overlays screens navigation`;

const COMPONENT_FOLDERS = `
  ui form media nav cast downloadControls playlistPicker tabs items
  guide subscriptions library matches detail player playlists connect profiles
  channels downloads edit history home iptv music photos removed search
  settings shows sources studio imports`;

const anyOf = names => `(${names.join('|')})`;

function inOrder(root, list) {
  const folders = list.trim().split(/\s+/);
  const onlyFromEarlier = (folder, index) => ({
    name: 'folder-order',
    comment: 'Move what both folders need into the one that stands first.',
    from: { path: `^${root}/${folder}/` },
    to: {
      path: `^${root}/`,
      pathNot: `^${root}/${anyOf(folders.slice(0, index + 1))}/`,
    },
  });
  const noOtherFolder = {
    name: 'unlisted-folder',
    comment: 'Give this folder its place in .dependency-cruiser.js.',
    from: { path: `^${root}/[^/]+/`, pathNot: `^${root}/${anyOf(folders)}/` },
    to: { path: `^${root}/` },
  };
  return [...folders.map(onlyFromEarlier), noOtherFolder];
}

const RULES = [
  {
    name: 'file-loop',
    comment: 'Move what these files share into a file of its own.',
    from: {},
    to: { circular: true },
  },
  ...inOrder('server/src', SERVER_FOLDERS),
  ...inOrder('src', APP_FOLDERS),
  ...inOrder('src/components', COMPONENT_FOLDERS),
  {
    name: 'foreign-repository',
    comment: "Ask the other feature's service instead.",
    from: { path: '^server/src/([^/]+)' },
    to: { path: '[.]repository[.]js$', pathNot: '^server/src/$1/' },
  },
  {
    name: 'tooling-in-what-ships',
    comment: 'Porchlight must work with the tests and dev/ deleted.',
    from: {
      path: '^(index[.]js|App[.]jsx|(src|contract|server|relay)/)',
      pathNot: '^(server|relay)/test/',
    },
    to: { path: '^(dev|bench|test|__tests__|server/test|relay/test)/' },
  },
  {
    name: 'app-in-server',
    comment: 'What the app and the server share belongs in contract/.',
    from: { path: '^(contract|server|relay)/', pathNot: '^[^/]+/test/' },
    to: { path: '^src/' },
  },
  {
    name: 'server-in-app',
    comment: 'What the app and the server share belongs in contract/.',
    from: { path: '^(index[.]js|App[.]jsx|(src|contract)/)' },
    to: { path: '^(server|relay)/' },
  },
];

module.exports = {
  forbidden: RULES.map(rule => ({ ...rule, severity: 'error' })),
  options: { exclude: ['node_modules', '^server/build/'] },
};
