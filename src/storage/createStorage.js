function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Versioned JSON over `platform.keyValue`. Keys come from `KEYS`. */
export function createStorage(keyValue) {
  const namesIn = folder =>
    keyValue.keys().filter(name => name.startsWith(folder));

  function read({ name, version }) {
    const stored = parse(keyValue.get(name));
    return stored?.version === version ? stored.value : undefined;
  }

  return {
    read,

    /** The values of all keys that start with this one's name. */
    readFolder: ({ name: folder, version }) =>
      namesIn(folder)
        .map(name => read({ name, version }))
        .filter(Boolean),

    /** Returns how many characters it stored. */
    write({ name, version }, value) {
      const text = JSON.stringify({ version, value });
      keyValue.set(name, text);
      return text.length;
    },

    remove({ name }) {
      keyValue.remove(name);
    },

    removeFolder(folder, keptKey) {
      namesIn(folder)
        .filter(name => name !== keptKey?.name)
        .forEach(name => keyValue.remove(name));
    },
  };
}
