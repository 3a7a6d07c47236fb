import { act, waitFor } from '@testing-library/react-native';
import { makeItem } from '../../dev/fake/seed';
import { usePagedView } from '../../src/hooks/usePagedView';
import { createTestServices } from '../../test/app/createTestServices';
import { renderHookWithServices } from '../../test/app/renderHookWithServices';

const useTwoAtATime = () =>
  usePagedView('library', (client, { cursor, signal }) =>
    client.get('library', { params: { cursor, limit: 2 }, signal }),
  );

async function showFirstPage() {
  const { services, server } = await createTestServices();
  server.state.items = [...'BCDEF'].map(title => makeItem({ title }));
  const { result } = renderHookWithServices(useTwoAtATime, services);
  await waitFor(() => expect(result.current.total).toBe(5));
  return {
    result,
    server,
    titles: () => result.current.items.map(item => item.title).join(''),
    loadMore: () => act(() => result.current.loadMore()),
  };
}

test('scrolling adds pages until the list ends', async () => {
  const { result, titles, loadMore } = await showFirstPage();
  await loadMore();
  await loadMore();
  expect([titles(), result.current.hasMore]).toEqual(['BCDEF', false]);
});

test('reaching the end twice at once loads one page', async () => {
  const { result, titles } = await showFirstPage();
  await act(() =>
    Promise.all([result.current.loadMore(), result.current.loadMore()]),
  );
  expect(titles()).toBe('BCDE');
});

test('an item that moves between pages shows once', async () => {
  const { server, titles, loadMore } = await showFirstPage();
  server.state.items.push(makeItem({ title: 'A' }));
  await loadMore();
  expect(titles()).toBe('BCD');
});

test('a refresh keeps the list as long as it was', async () => {
  const { result, server, titles, loadMore } = await showFirstPage();
  await loadMore();
  server.state.items.shift();
  await act(() => result.current.refresh());
  expect(titles()).toBe('CDEF');
});

test('a page that fails keeps the ones before it', async () => {
  const { result, server, titles, loadMore } = await showFirstPage();
  server.fail(500);
  await loadMore();
  expect([titles(), result.current.error.status]).toEqual(['BC', 500]);
});
