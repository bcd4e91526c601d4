import { getTranslator } from '../i18n/index.js';

/** A request that the server turns down. `code` also names its message in the catalogue. */
export class Refusal extends Error {
  constructor(status, code, values = {}) {
    super(code);
    this.status = status;
    this.code = code;
    this.values = values;
  }

  formatMessage(language) {
    return getTranslator(language)(`refusals.${this.code}`, this.values);
  }
}
