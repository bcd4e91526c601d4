import { SECOND_MS } from '@kissmile/core';
import axios from 'axios';
import { i18n, t } from '../i18n/index.js';

const TIMEOUT_MS = 10 * SECOND_MS;
const PROBE_TIMEOUT_MS = 3 * SECOND_MS;
const PHOTO_TIMEOUT_MS = 60 * SECOND_MS;
const JPEG_TYPE = 'image/jpeg';

/** A failed call, with a message fit for the screen. `status` is null if the server said nothing. */
export class ApiError extends Error {
  constructor({ status = null, code = 'no_answer', message = t('sync.unreachable') } = {}) {
    super(message);
    this.status = status;
    this.code = code;
    /** Whether sending the same thing again is pointless. */
    this.isFinal = status >= 400 && status < 500 && status !== 401 && status !== 429;
  }
}

// A proxy's error page or a Wi-Fi portal's login page must count neither as saved nor as refused.
function isFromKissmile({ status, data }) {
  if (status >= 300) return typeof data?.code === 'string' && typeof data.message === 'string';
  return status === 204 || typeof data === 'object';
}

/** Keeps a JPEG as bytes. Decodes any other body, such as a refusal's JSON. */
function decodeUnlessJpeg(data, headers) {
  const bytes = new Uint8Array(data);
  if (headers['content-type'] === JPEG_TYPE) return bytes;
  const text = new TextDecoder().decode(bytes);
  return headers['content-type']?.startsWith('application/json') ? JSON.parse(text) : text;
}

/** A client is bound to one token for life, so nothing can be sent as anyone else. */
export function createApiClient({ device, connection, token, onSignedOut }) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({
    baseURL: device.apiUrl,
    adapter: device.network.httpAdapter,
    headers,
    validateStatus: null,
  });

  async function request({ timeout = TIMEOUT_MS, ...call }) {
    // On iOS `timeout` measures only idle time, so a trickling answer needs the signal too.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeout);
    const response = await http
      .request({
        ...call,
        headers: { ...call.headers, 'Accept-Language': i18n.language },
        timeout,
        signal: deadline.signal,
      })
      .catch(() => null);
    clearTimeout(timer);

    const isAnswered = response !== null && isFromKissmile(response);
    connection.setState({ isOnline: isAnswered });
    if (!isAnswered) throw new ApiError();
    if (response.status < 300) return response.data;
    if (response.status === 401) onSignedOut?.();
    throw new ApiError({ ...response.data, status: response.status });
  }

  return {
    request,
    get: (url, params) => request({ url, params }),
    post: (url, data = {}) => request({ method: 'POST', url, data }),
    uploadJpeg: (url, bytes) =>
      request({
        method: 'PUT',
        url,
        data: bytes,
        headers: { 'Content-Type': JPEG_TYPE },
        timeout: PHOTO_TIMEOUT_MS,
      }),
    downloadJpeg: (url) =>
      request({
        url,
        responseType: 'arraybuffer',
        transformResponse: decodeUnlessJpeg,
        timeout: PHOTO_TIMEOUT_MS,
      }),
    /** Returns the `{ url, headers }` with which a native downloader can fetch `path`. */
    describeDownload: (path) => ({ url: device.apiUrl + path, headers }),
    isServerUp: () =>
      request({ url: '/health', timeout: PROBE_TIMEOUT_MS }).then(Boolean, () => false),
  };
}
