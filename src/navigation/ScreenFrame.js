import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PageSurround from '../components/PageSurround';
import { useUser } from '../stores/session';
import { colors } from '../theme';
import useWideScreen from '../hooks/useWideScreen';
import { destinationsFor } from './destinations';
import MainNavigation from './MainNavigation';
import ReleaseNotice from './ReleaseNotice';
import { homeOf } from './routes';
import useDialogsInStep from './useDialogsInStep';

// Main screens lie directly on Home, so the stack does not grow as the user moves between them.
function openMainScreen(navigation, home, name) {
  const { routes, ...state } = navigation.getState();
  const base = routes[0].name === home ? routes[0] : { name: home };
  const stack = name === home ? [base] : [base, { name }];
  navigation.dispatch(CommonActions.reset({ ...state, index: stack.length - 1, routes: stack }));
}

/** Puts the main navigation around a screen, and tells its page the ways out. */
export default function ScreenFrame({ route, navigation, children }) {
  const user = useUser();
  const wide = useWideScreen();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [depth] = useState(() =>
    navigation.getState().routes.findIndex(({ key }) => key === route.key),
  );
  useDialogsInStep(navigation);
  const home = homeOf(user);
  // Home stays under Settings, and words that no hook gave it would stay in the old language.
  const { i18n } = useTranslation();
  const contentKey = route.name === home ? i18n.language : null;
  const isMain = destinationsFor(user).all.some(({ name }) => name === route.name);
  const hasTabs = isMain && !wide;

  const goHome = () => openMainScreen(navigation, home, home);
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : goHome());
  const surround = {
    goBack: isMain && depth <= 1 ? null : goBack,
    goHome: wide || hasTabs ? null : goHome,
    topInset: wide ? 0 : top,
    bottomInset: hasTabs ? 0 : bottom,
  };

  const bar = (
    <MainNavigation
      asTabs={hasTabs}
      currentName={route.name}
      onOpen={(name) => openMainScreen(navigation, home, name)}
    />
  );
  return (
    <View style={[styles.frame, { paddingLeft: left, paddingRight: right }]}>
      {wide && bar}
      <PageSurround key={contentKey} value={surround}>
        {children}
      </PageSurround>
      {isMain && <ReleaseNotice />}
      {hasTabs && bar}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
});
