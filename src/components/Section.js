import AppText from './AppText';
import Column from './Column';
import Row from './Row';

export default function Section({ title, action, children }) {
  return (
    <Column>
      <Row justify="space-between">
        <AppText variant="cardTitle" level={2}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}
