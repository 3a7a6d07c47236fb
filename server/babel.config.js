// Large libraries that many households never need, or need only now and then.
// Babel's `lazy` loads each when one of its imports is first used.
const LOADED_ON_FIRST_USE = [
  '@homebridge/ciao',
  'ass-compiler',
  'axios',
  'encoding-sniffer',
  'entities',
  'feedsmith',
  'htmlparser2',
  'iconv-lite',
  'jschardet',
  'mediabunny',
  'music-metadata',
  'qrcode',
  'subtitle',
  'tar',
  'workerpool',
  'ws',
];

module.exports = {
  plugins: [
    ['@babel/plugin-proposal-decorators', { version: 'legacy' }],
    ['@babel/plugin-transform-modules-commonjs', { lazy: LOADED_ON_FIRST_USE }],
  ],
};
