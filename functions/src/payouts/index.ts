export const payoutHandlers = {};
export const payoutEventHandlers = {};
export const payoutJobs = {};
