import path from 'node:path';

// Compiled code does not lie where its source does. It finds the project through
// the link that npm makes to this workspace.
const SERVER = path.dirname(require.resolve('porchlight-server/package.json'));

/** The full path of a file or folder in the project, such as 'server/migrations'. */
export const projectPath = (...parts) => path.join(SERVER, '..', ...parts);

/** The file to run for one of the programs that compiler/compileServer.js lists. */
export const programPath = name => projectPath('server/build', `${name}.js`);
