import { act, waitFor } from '@testing-library/react-native';
import { useServerView } from '../../src/hooks/useServerView';
import { createTestServices } from '../../test/app/createTestServices';
import { renderHookWithServices } from '../../test/app/renderHookWithServices';

async function showWord({ cached, failure, options } = {}) {
  const { services, server } = await createTestServices();
  server.route('GET /words/:word', ({ params }) => [`fresh ${params.word}`]);
  if (cached) {
    services.views.write('word:a', cached);
  }
  if (failure) {
    server.fail(failure, { only: 'GET /words/a' });
  }
  const useWord = word =>
    useServerView(
      `word:${word}`,
      (client, signal) => client.get(`words/${word}`, { signal }),
      options,
    );
  const hook = renderHookWithServices(useWord, services, { initialProps: 'a' });
  const waitForData = data =>
    waitFor(() => expect(hook.result.current.data).toEqual(data));
  return { ...hook, ...services, server, waitForData };
}

test('the stored answer is there on the first frame, then the fresh one', async () => {
  const { result, waitForData } = await showWord({ cached: ['old'] });
  expect(result.current).toMatchObject({ data: ['old'], isLoading: false });
  await waitForData(['fresh a']);
});

test('a failed refresh keeps the content', async () => {
  const { result } = await showWord({ cached: ['old'], failure: 500 });
  await waitFor(() => expect(result.current.error?.status).toBe(500));
  expect(result.current.data).toEqual(['old']);
});

test("a new key never shows the old key's late answer", async () => {
  const { result, rerender, server, waitForData } = await showWord({
    failure: 'slow',
  });
  await waitFor(() =>
    expect(server.requestsTo('GET /words/a')).toHaveLength(1),
  );
  rerender('b');
  await waitForData(['fresh b']);
  await act(async () => server.recover());
  expect(result.current.data).toEqual(['fresh b']);
});

test('an answer that arrives after a profile switch is dropped', async () => {
  const { result, server, profiles, session, views } = await showWord({
    failure: 'slow',
  });
  server.route('GET /words/a', 'device', () => ["Robin's"]);
  await act(() => profiles.open(session.get().profiles[1]));
  await act(async () => server.recover());
  expect([result.current.data, views.read('word:a')]).toEqual([
    undefined,
    undefined,
  ]);
});

test('invalidating loads a mounted view again', async () => {
  const { result, server, views, waitForData } = await showWord();
  await waitForData(['fresh a']);
  server.route('GET /words/a', () => ['changed']);
  await act(() => views.invalidate('word:'));
  expect(result.current.data).toEqual(['changed']);
});

test('a view that is not to be kept stays out of storage', async () => {
  const { views, waitForData } = await showWord({ options: { keep: false } });
  await waitForData(['fresh a']);
  expect(views.read('word:a')).toBeUndefined();
});

test('a view that failed offline loads by itself on reconnect', async () => {
  const { result, platform, views } = await showWord();
  platform.network.change('none');
  await act(() => views.invalidate());
  expect(result.current.error.isOffline).toBe(true);

  platform.network.change('wifi');
  await waitFor(() => expect(result.current.error).toBeNull());
});

test('what the server no longer shows leaves the screen and the cache', async () => {
  const { views, waitForData } = await showWord({
    cached: ['old'],
    failure: 404,
  });
  await waitForData(undefined);
  expect(views.read('word:a')).toBeUndefined();
});
