import { init, type ErrorEvent, type Exception } from '@sentry/react-native';

/** The JavaScript engine writes the messages of these types, from identifiers in the code. */
const ENGINE_ERROR_TYPES = ['TypeError', 'ReferenceError', 'RangeError'];
/** Quoted values, digits and non-ASCII text. */
const USER_DATA_PATTERN = /".*"|\d+|[^ -~]+/g;

/** Without `dsn`, Sentry is not initialized and sends nothing. */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) {
    return;
  }
  init({
    dsn,
    // `beforeSend` does not see native crashes, so the native SDKs must not collect user data at all.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeSend: removeUserData,
  });
}

/** Copies the listed fields only, so a field that a later SDK adds is not sent. */
function removeUserData(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta, contexts } = event;
  return {
    type,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: { os: contexts?.os, device: { model: contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(maskException) },
  };
}

function maskException({ type = 'Error', value, stacktrace, mechanism }: Exception): Exception {
  const maskedValue = ENGINE_ERROR_TYPES.includes(type) ? value?.replace(USER_DATA_PATTERN, '*') : undefined;
  return { type, value: maskedValue, stacktrace, mechanism };
}
