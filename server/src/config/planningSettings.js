export const planningSettings = {};

export const planningAdapterSettings = {};
