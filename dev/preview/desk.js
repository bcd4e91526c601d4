import { shiftDate } from '../shift-date.js';

/** What the page around this frame holds for it. The frame's name says which phone it is. */
export const { apiUrl, clock, phones } = window.parent.desk;
export const phone = phones[window.name];

shiftDate(() => clock.offsetMs);
