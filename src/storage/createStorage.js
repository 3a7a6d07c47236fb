function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Versioned JSON over `platform.keyValue`. Keys come from `KEYS`. */
export function createStorage(keyValue) {
  return {
    read({ name, version }) {
      const stored = parse(keyValue.get(name));
      return stored?.version === version ? stored.value : undefined;
    },

    /** Returns how many characters it stored. */
    write({ name, version }, value) {
      const text = JSON.stringify({ version, value });
      keyValue.set(name, text);
      return text.length;
    },

    remove({ name }) {
      keyValue.remove(name);
    },

    removeFolder(folder) {
      keyValue
        .keys()
        .filter(name => name.startsWith(folder))
        .forEach(name => keyValue.remove(name));
    },
  };
}
