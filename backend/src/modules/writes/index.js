export { createReceiptRepository } from './repository.js';
export { sweepReceipts, write } from './service.js';
