export const salesErrors = {};
