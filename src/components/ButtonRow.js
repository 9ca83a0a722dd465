import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from './Row';

const unwrap = (nodes) =>
  Children.map(nodes, (node) => (node?.type === Fragment ? unwrap(node.props.children) : node));

/** Buttons that share a line, and stack when their words would not fit. */
export default function ButtonRow({ style, children }) {
  return (
    <Row align="stretch" style={style}>
      {Children.map(unwrap(children), (button) => (
        <View style={!button.props.iconOnly && styles.share}>{button}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, maxWidth: '100%' } });
