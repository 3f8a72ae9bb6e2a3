export const sharedSettings = {};

export const sharedAdapterSettings = {};
