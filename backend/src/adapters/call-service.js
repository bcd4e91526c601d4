import { DeliveryError } from '../support/delivery-error.js';

// The phone gives up after 10 s, and should hear why before that.
export const DELIVERY_TIMEOUT_MS = 7000;

/** `options.signal` replaces the default timeout, so that several calls can share one. */
export async function callService(name, url, options) {
  try {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
      ...options,
    });
    return { ok: response.ok, status: response.status, text: await response.text() };
  } catch (error) {
    throw new DeliveryError(`${name} unreachable: ${error.cause?.code ?? error.name}`);
  }
}
