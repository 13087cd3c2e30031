declare global {
  interface Window {
    deviceCalls: { name: string; argument: unknown }[];
  }
}

window.deviceCalls = [];

/** Record a call that has no browser equivalent, for the console and for end-to-end tests. */
export function recordDeviceCall(name: string, argument?: unknown): void {
  window.deviceCalls.push({ name, argument });
  console.info(`Device call: ${name}`, argument ?? '');
}
