const FLUSH_TIMEOUT_MS = 500;

interface SendTracker {
  /** Returns the function to call when the native send has completed. */
  trackSend(): () => void;
  closeAfterSends(): void;
}

/** Both socket libraries discard queued sends on close, so closing waits for their callbacks. */
export function createSendTracker(closeNativeSocket: () => void): SendTracker {
  let pendingCount = 0;
  let flushTimer: ReturnType<typeof setTimeout> | null = null;

  function finishClosing(): void {
    if (flushTimer !== null) {
      clearTimeout(flushTimer);
      flushTimer = null;
      closeNativeSocket();
    }
  }

  return {
    trackSend() {
      pendingCount++;
      return () => {
        if (--pendingCount === 0) {
          finishClosing();
        }
      };
    },
    closeAfterSends() {
      if (pendingCount === 0) {
        closeNativeSocket();
      } else {
        flushTimer = setTimeout(finishClosing, FLUSH_TIMEOUT_MS);
      }
    },
  };
}
