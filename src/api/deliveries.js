export const MISSING_PATH = '/api/deliveries/missing';
