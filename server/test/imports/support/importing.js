import assert from 'node:assert/strict';
import { lockProgress } from '../../../src/progress/progress.sql';
import { waitFor } from '../../support/waitFor';

/** Resolves to the import once it is neither being read nor being run. */
export const untilSettled = (owner, { id }) =>
  waitFor(async () => {
    const { body } = await owner.get(`/imports/${id}`).expect(200);
    return !['reading', 'importing'].includes(body.state) && body;
  });

/** Resolves to the preview of a folder. */
export async function readFolder(owner, path) {
  const { body } = await owner.post('/imports', { path }).expect(201);
  return untilSettled(owner, body);
}

/** `choices` is the body of the run, such as `{ profiles }`. */
export async function runImport(owner, { id }, choices = {}) {
  await owner.post(`/imports/${id}/run`, choices).expect(200);
  const ended = await untilSettled(owner, { id });
  assert.equal(ended.state, 'done', ended.problem);
  return ended;
}

export const importFolder = async (owner, path, choices) =>
  runImport(owner, await readFolder(owner, path), choices);

/** Starts a run for one account, and holds it up at the history while `work` lasts. */
export const whileHeldAtHistory = ({ db, owner }, { id }, profiles, work) =>
  db.transaction(async held => {
    await lockProgress(held, Object.values(profiles)[0]);
    await owner.post(`/imports/${id}/run`, { profiles }).expect(200);
    await waitFor(async () => {
      const { body } = await owner.get(`/imports/${id}`);
      return body.progress?.step === 'history';
    });
    await work();
  });
