export const monitoringJobs = {};
