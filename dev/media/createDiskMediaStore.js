export function createDiskMediaStore() {
  return {};
}
