export const generalErrors = {};
