/** What a server on an empty database says of the backup that it has found. */
export const describeOffer = ({ serverName, madeAt, file }) =>
  [
    `This database is empty, but there is a backup of "${serverName}" from ${madeAt.toLocaleString()}.`,
    'To bring it back, choose Restore on the console, or stop the server and run:',
    `  npm run restore -- "${file}"`,
  ].join('\n');
