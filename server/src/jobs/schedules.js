// Cron expressions, with an optional field for seconds, in Dutch time.
export const EVERY_5_SECONDS = '*/5 * * * * *';
export const EVERY_10_SECONDS = '*/10 * * * * *';
export const EVERY_20_SECONDS = '*/20 * * * * *';
export const EVERY_30_SECONDS = '*/30 * * * * *';
export const EVERY_MINUTE = '* * * * *';
export const HOURLY = '17 * * * *';
export const NIGHTLY = '40 3 * * *';
