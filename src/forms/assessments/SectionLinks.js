import Row from '../../components/Row';
import PageLink from './PageLink';
import { useWizard } from './WizardContext';

/** On phones, the sections of the open step. */
export default function SectionLinks({ step, current }) {
  const sections = useWizard().pages.filter((page) => page.step === step);
  if (sections.length < 2) return null;
  return (
    <Row align="stretch" gap="xs">
      {sections.map((section) => (
        <PageLink key={section.key} page={section} current={section === current} asTile />
      ))}
    </Row>
  );
}
