import { isOpen, millisBetween, MINUTE_MS } from '@kissmile/core';

const OVERDUE_AFTER_MS = 60 * MINUTE_MS;

export const isAwaitingStart = (task) => task.kind === 'pickup' && isOpen(task) && !task.startedAt;

export const isOverdue = (task, now) =>
  isAwaitingStart(task) && millisBetween(task.wantedAt, now) >= OVERDUE_AFTER_MS;
