export function fetchHistory(client, { cursor, signal }) {
  return client.get('history', { params: { cursor }, signal });
}

export function deleteHistoryEntry(client, { id }) {
  return client.delete(`history/${id}`);
}

export function restoreHistoryEntry(client, { item, playedAt }) {
  const body = { itemId: item.id, playedAt };
  return client.post('history', { body, isRepeatable: true });
}

export function clearHistory(client) {
  return client.delete('history');
}
