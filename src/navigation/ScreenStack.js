import { NavigationContainer } from '@react-navigation/native';
import usePersistedCache from '../hooks/usePersistedCache';
import { useUser } from '../stores/session';
import { addFonts } from '../platform/fonts';
import BackgroundSync from './BackgroundSync';
import linkingFor from './linking';
import { homeOf, routesFor } from './routes';
import ScreenFrame from './ScreenFrame';
import Stack from './Stack';

const OPTIONS = { headerShown: false };
// Each page sets its own title.
const NO_TITLE = { enabled: false };

const frameScreen = (props) => <ScreenFrame {...props} />;

/** `containerProps` go to the NavigationContainer. */
export default function ScreenStack(containerProps) {
  const user = useUser();
  const isCacheReady = usePersistedCache(user.id);
  const linking = linkingFor(user);
  if (!isCacheReady) return null;
  return (
    <NavigationContainer
      linking={linking}
      documentTitle={NO_TITLE}
      onReady={addFonts}
      {...containerProps}
    >
      <BackgroundSync />
      <Stack.Navigator
        initialRouteName={homeOf(user)}
        screenOptions={OPTIONS}
        screenLayout={frameScreen}
      >
        {Object.entries(routesFor(user)).map(([name, { getComponent }]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
