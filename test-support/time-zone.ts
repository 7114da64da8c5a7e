/** Moves the device to another zone. A test's own `process.env` is a copy, which Date does not see. */
export function travelTo(zone) {
  globalThis.setRealTimeZone(zone);
}
