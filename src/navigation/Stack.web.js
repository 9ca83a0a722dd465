// A browser neither slides nor swipes between screens, so it is spared the code for both.
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

function Navigator(props) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    state.routes.map(({ key }, index) => {
      const covered = index !== state.index;
      return (
        <View key={key} aria-hidden={covered} style={[styles.card, covered && styles.covered]}>
          {descriptors[key].render()}
        </View>
      );
    }),
  );
}

export default createNavigatorFactory(Navigator)();

const styles = StyleSheet.create({
  // Contained, so that a change on a screen lays out nothing around it.
  card: { ...StyleSheet.absoluteFillObject, contain: 'strict' },
  // A covered screen keeps its layout and scroll position, and costs nothing to keep.
  // `visibility`, for Safari before 18, has every element styled again on the way back.
  covered: CSS.supports('content-visibility', 'hidden')
    ? { contentVisibility: 'hidden' }
    : { visibility: 'hidden' },
});
