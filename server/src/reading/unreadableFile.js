/** A file whose content is the problem. The message is fit to show the owner. */
export class UnreadableFile extends Error {}
