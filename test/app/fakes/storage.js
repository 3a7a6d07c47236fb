export function createFakeKeyValue() {
  const values = new Map();
  return {
    get: key => values.get(key) ?? null,
    set(key, value) {
      values.set(key, value);
    },
    remove(key) {
      values.delete(key);
    },
    keys: () => [...values.keys()],
  };
}

/** Set `isLocked` to make reads fail, as before an iPhone's first unlock. */
export function createFakeSecrets() {
  const values = createFakeKeyValue();
  const secrets = {
    isLocked: false,
    async get(name) {
      if (secrets.isLocked) {
        throw new Error('The keychain is locked.');
      }
      return values.get(name);
    },
    set: async (name, value) => values.set(name, value),
    remove: async name => values.remove(name),
  };
  return secrets;
}
