/** The name that a report was made under, with today's beside it if that is another. */
export const premisesNameOf = ({ premisesName: name, premisesNameNow: current }, t) =>
  current ? t('reports:nowNamed', { name, current }) : name;
