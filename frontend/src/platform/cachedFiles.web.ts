/** A browser keeps no copy of a file that was picked or downloaded. */
export function removeCachedFiles(): void {}
