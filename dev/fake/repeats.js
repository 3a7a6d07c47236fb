/** Gives a call that is sent again under one `Idempotency-Key` its first answer. */
export async function answerOnce(state, { line, headers }, answer) {
  const key = headers['idempotency-key'];
  if (!key) {
    return answer();
  }
  const name = `${key} ${line}`;
  state.answers ??= {};
  state.answers[name] ??= { body: await answer() };
  return state.answers[name].body;
}
