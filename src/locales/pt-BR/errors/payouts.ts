export const payoutsErrors = {};
