import { applyEventChanges, EVENT_DEFAULTS } from '@kissmile/core';

export const TIME_ZONES = [
  'UTC',
  'Pacific/Auckland',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export const createEvent = (fields) =>
  applyEventChanges({ ...EVENT_DEFAULTS, id: 'event', timeZone: 'UTC' }, fields);
