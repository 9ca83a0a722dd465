import { takesConsultants } from '../access.js';
import { forbidden, notForConsultants, notSignedIn } from '../http/errors.js';
import { readToken, signedInUser } from './signIns.js';

const ROLES = {
  officer: { holds: (user) => user.role === 'officer', name: 'an officer' },
  operator: { holds: (user) => user.role === 'operator', name: 'an operator' },
  admin: { holds: (user) => user.isAdmin, name: 'a lead officer' },
};

/** The sign-in and user behind an access token, if they may do what `config` describes. */
export async function authorise({ db, jwt }, accessToken, config = {}) {
  const signInId = readToken(jwt, accessToken, 'access');
  if (!signInId) throw notSignedIn('notSignedIn', 'The access token is missing or has expired.');
  const user = await signedInUser(db, signInId);
  if (user.mustChangePassword && !config.temporaryPassword) {
    throw forbidden('Change the temporary password first.', 'mustChangePassword');
  }
  if (config.role && !ROLES[config.role].holds(user)) {
    throw forbidden(`Only ${ROLES[config.role].name} may do this.`);
  }
  if (user.isConsultant && !takesConsultants(config)) throw notForConsultants();
  return { signInId, user };
}

/** Every route needs a signed-in user, unless its config says `public: true`. */
export async function authenticate(request) {
  const { config } = request.routeOptions;
  if (config.public) return;
  const [, accessToken] = /^Bearer (.+)$/i.exec(request.headers.authorization) ?? [];
  Object.assign(request, await authorise(request.server, accessToken, config));
}
