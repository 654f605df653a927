export function createSupportTriggers() {
  return {};
}
