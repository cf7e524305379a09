export const companyHandlers = {};
export const companyEventHandlers = {};
export const companyJobs = {};
