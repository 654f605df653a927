/** Holds the last tapped push until the app, which may be starting or locked, subscribes. */
export function createTapQueue() {
  let pendingPayload = null;
  let observer = null;

  function flushPayload() {
    if (observer && pendingPayload) {
      const payload = pendingPayload;
      pendingPayload = null;
      observer(payload);
    }
  }

  return {
    addTap(payload) {
      pendingPayload = payload;
      flushPayload();
    },

    subscribeToTaps(onTap) {
      observer = onTap;
      flushPayload();
      return () => {
        observer = null;
      };
    },
  };
}
