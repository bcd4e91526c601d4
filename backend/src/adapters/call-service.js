import { DeliveryError } from '../support/delivery-error.js';

const TIMEOUT_MS = 7000;

export async function callService(name, url, options) {
  try {
    const response = await fetch(url, { ...options, signal: AbortSignal.timeout(TIMEOUT_MS) });
    return { ok: response.ok, status: response.status, text: await response.text() };
  } catch (error) {
    throw new DeliveryError(`${name} unreachable: ${error.cause?.code ?? error.name}`);
  }
}
