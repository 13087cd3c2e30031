export interface ClockOffset {
  /** The server's time minus the phone's. It is cached with the data, so it also corrects the clock offline. */
  clockOffsetMs: number;
}

/** Call this when `response` arrives. The corrected clock then lags by the latency, and is never ahead. */
export function addClockOffset<Response extends { serverTime: string }>(response: Response): Response & ClockOffset {
  return { ...response, clockOffsetMs: Date.parse(response.serverTime) - Date.now() };
}
