/** For how long after unpairing both partners can still export the couple's rows. */
export const SHARED_ROW_RETENTION_DAYS = 30;

/** The last text of an export, by which the phone tells a whole file from a truncated one. */
export const EXPORT_END_MARKER = '"isComplete":true}\n';
