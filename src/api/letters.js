export const LETTERS_PATH = '/api/admin/letters';

export const recipientsOf = (params) => ({
  queryKey: ['admin', 'recipients', params],
  path: `${LETTERS_PATH}/recipients`,
  params,
});
