export const ownAccount = { queryKey: ['accounts', 'own'], path: '/api/account' };
