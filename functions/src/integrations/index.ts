export const integrationHandlers = {};
export const integrationJobs = {};
