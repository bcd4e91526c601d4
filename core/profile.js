import { canUseProxyMode } from './cycles.js';

/** Merges `notificationSwitches` by name, and ends proxy mode if the new gender rules it out. */
export function mergeProfileChanges(user, changes) {
  const merged = { ...user, ...changes };
  return {
    ...merged,
    notificationSwitches: { ...user.notificationSwitches, ...changes.notificationSwitches },
    proxyMode: canUseProxyMode(merged) && merged.proxyMode,
  };
}
