export const vehicleActions = {};
