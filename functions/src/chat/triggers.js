export function createChatTriggers() {
  return {};
}
