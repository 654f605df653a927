export function createNotificationServices() {
  return {};
}
