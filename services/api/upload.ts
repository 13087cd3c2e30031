const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/** The generated serializer would JSON-encode React Native's file descriptor. */
function serializeMultipartBody(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, unknown>)) {
    for (const item of [value].flat()) {
      if (item !== null && item !== undefined) {
        formData.append(name, typeof item === 'object' ? (item as Blob) : String(item));
      }
    }
  }
  return formData;
}

/** Spread into the options of a generated function whose body holds a part from `createFilePart`. */
export const uploadOptions = { bodySerializer: serializeMultipartBody, timeout: UPLOAD_TIMEOUT_MS };
