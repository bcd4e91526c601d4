/**
 * A mail, text or push that did not go out. `isRecipientRefused` means that trying the same
 * recipient again is pointless. The message is logged, so it never quotes the other server.
 */
export class DeliveryError extends Error {
  constructor(message, { isRecipientRefused = false } = {}) {
    super(message);
    this.isRecipientRefused = isRecipientRefused;
  }
}
