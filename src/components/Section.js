import AppText from './AppText';
import Column from './Column';
import Row from './Row';

export default function Section({ title, level = 2, action, children, style }) {
  return (
    <Column style={style}>
      <Row justify="space-between">
        <AppText variant="cardTitle" level={level}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}
