// A browser keeps no copy of a picked or downloaded file.
export function removeCopies(): void {}
