import Row from '../../components/Row';
import PageLink from './PageLink';

/** Where there is no side panel, the sections of the open step. */
export default function SectionLinks({ pages, current }) {
  const sections = pages.filter(({ step }) => step === current.step);
  if (sections.length < 2) return null;
  return (
    <Row align="stretch" gap="xs">
      {sections.map((section) => (
        <PageLink key={section.key} page={section} current={section === current} asTile />
      ))}
    </Row>
  );
}
