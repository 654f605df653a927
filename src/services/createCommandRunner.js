/** For services, which run below the store. Screens dispatch the `runCommand` thunk instead. */
export function createCommandRunner(backend) {
  return async (name, payload = {}) =>
    (await backend.callFunction('runCommand', { name, payload })).result;
}
