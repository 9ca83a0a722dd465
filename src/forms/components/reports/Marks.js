import Chip from '../../../components/Chip';
import Row from '../../../components/Row';

/** What `marksOn` says of a finding, after any children. */
export default function Marks({ marks, children }) {
  return (
    <Row gap="xs">
      {children}
      {marks.map((mark) => (
        <Chip key={mark.icon} {...mark} outlined />
      ))}
    </Row>
  );
}
