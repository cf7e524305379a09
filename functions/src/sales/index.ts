export const saleHandlers = {};
export const saleEventHandlers = {};
export const saleJobs = {};
