export const paymentSettings = {};

export const paymentAdapterSettings = {};
