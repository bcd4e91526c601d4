import { Refusal } from '../../support/refusal.js';

export const canViewCycleLog = (viewer, owner) =>
  owner.id === viewer.id || (owner.partnerId === viewer.id && owner.partnerCanViewCycle);

export const listViewerIds = (owner) =>
  owner.partnerId && owner.partnerCanViewCycle ? [owner.id, owner.partnerId] : [owner.id];

/** `owner` is null for an unknown id, which gets the same refusal as a stranger's. */
export function assertCanView(caller, owner) {
  if (owner && canViewCycleLog(caller, owner)) return;
  throw new Refusal(403, owner?.partnerId === caller.id ? 'cycle_log_private' : 'not_yours');
}

export function assertCanLog(caller, owner) {
  assertCanView(caller, owner);
  if (owner.id !== caller.id && !caller.proxyMode) throw new Refusal(403, 'proxy_mode_off');
}
