export const LIMITS = {
  jsonBytes: 256 * 1024,
  pointsPerBatch: 500,
  pointsPerRide: 50_000,
  pointsPerPage: 5000,
  defaultPageSize: 50,
  maxPageSize: 200,
};
