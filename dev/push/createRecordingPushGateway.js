export function createRecordingPushGateway() {
  return {};
}
