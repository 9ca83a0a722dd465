import Row from '../../components/Row';
import PageLink from './PageLink';
import { useWizard } from './WizardContext';

/** On phones, the sections of the open step. */
export default function SectionLinks({ page }) {
  const sections = useWizard().pages.filter(({ step }) => step === page.step);
  if (sections.length < 2) return null;
  return (
    <Row align="stretch" gap="xs">
      {sections.map((section) => (
        <PageLink key={section.key} page={section} current={section === page} asTile />
      ))}
    </Row>
  );
}
