import i18n from './index';

/** Words a failed call: by the server's code where we have words for it, or else by its kind. */
export function errorText(error, ns, lng) {
  const worded = ['errors', 'problems'].flatMap((group) =>
    [ns, 'common'].filter(Boolean).map((name) => `${name}:${group}.${error.code}`),
  );
  const byStatus = error.status >= 500 ? 'server' : `status${error.status}`;
  const cause = error.kind === 'refused' ? byStatus : error.kind;
  return i18n.t([...worded, `common:errors.${cause}`, 'common:errors.unknown'], { lng });
}
