import { t } from '../i18n/index.js';

/** A request that the server turns down. `code` also names its message in the catalogue. */
export class Refusal extends Error {
  constructor(status, code, values = {}) {
    super(t(`refusals.${code}`, values));
    this.status = status;
    this.code = code;
    this.retryAfterS = values.retryAfterS;
  }
}
