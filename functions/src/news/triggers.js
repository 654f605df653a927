export function createNewsTriggers() {
  return {};
}
