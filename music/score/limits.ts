export const MAX_MEASURE_COUNT = 2500;
export const MAX_STAFF_COUNT = 32;
