/** The keys of localStorage that start with `prefix`. */
export function createKeyValue(prefix) {
  return {
    get: key => localStorage.getItem(prefix + key),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export function createSecrets() {
  const values = createKeyValue('secret:');
  return {
    get: async name => values.get(name),
    set: async (name, value) => values.set(name, value),
    remove: async name => values.remove(name),
  };
}
