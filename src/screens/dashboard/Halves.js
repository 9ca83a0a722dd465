import { Children } from 'react';
import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import Row from '../../components/Row';

/** Side by side where there is room, and else one under the other. */
export default function Halves({ children }) {
  return (
    <Row gap="lg" align="flex-start">
      {Children.map(children, (child) => child && <Column style={styles.half}>{child}</Column>)}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1, flexBasis: 320 } });
