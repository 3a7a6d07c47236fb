import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { waitFor } from '../../support/waitFor';

/** `{ pid, parentPid, name }` of each process that runs. A zombie has ended. */
function processes() {
  const table = execFileSync('ps', ['-A', '-o', 'pid,ppid,stat,comm']);
  return [...`${table}`.matchAll(/^ *(\d+) +(\d+) +[^Z ]\S* +(.*)/gm)].map(
    ([, pid, parentPid, command]) => ({
      pid: Number(pid),
      parentPid: Number(parentPid),
      name: path.basename(command),
    }),
  );
}

export const childrenOf = ({ pid }) =>
  processes().filter(({ parentPid }) => parentPid === pid);

export const ffmpegsOf = server =>
  childrenOf(server).filter(({ name }) => /^ff(mpeg|probe)$/.test(name));

/** Kills the server alone, and resolves once its children have ended too. */
export async function killAndOutwait(server) {
  const childPids = childrenOf(server).map(({ pid }) => pid);
  await server.switchOff('SIGKILL');
  await waitFor(() => !processes().some(({ pid }) => childPids.includes(pid)));
}
