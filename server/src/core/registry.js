/** What features add to a service at start-up, each under a name of its own. */
export class Registry extends Map {
  set(name, value) {
    if (this.has(name)) {
      throw new Error(`Two features have registered "${name}".`);
    }
    return super.set(name, value);
  }
}
