export const diningActions = {};
