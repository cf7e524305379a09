export const companiesErrors = {};
