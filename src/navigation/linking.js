import { getStateFromPath } from '@react-navigation/native';
import { homeOf, routesFor } from './routes';

const WAYS_HOME = /^\/?(sign-in|home|dashboard)?\/?(\?|$)/;

/** URLs for this user's screens. Home is always under the screen that a link opens. */
export default function linkingFor(user) {
  const home = homeOf(user);
  const paths = Object.entries(routesFor(user)).map(([name, { path }]) => [name, path]);
  return {
    prefixes: ['food-hygiene://'],
    config: { initialRouteName: home, screens: Object.fromEntries(paths) },
    getStateFromPath: (path, config) =>
      WAYS_HOME.test(path) ? { routes: [{ name: home }] } : getStateFromPath(path, config),
  };
}
