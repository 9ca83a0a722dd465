import { useTranslation } from 'react-i18next';
import {
  digestOf,
  REASONS_UNSIGNED,
  SIGNATURE_FIELDS,
  signaturesOf,
} from '../../../rules/assessments/signatures.js';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { useDraft, useDraftActions } from '../../hooks/outbox';
import { useUser } from '../../stores/session';
import SigningBox from '../signatures/SigningBox';
import { useWizard } from './WizardContext';

export default function Signatures() {
  const { t } = useTranslation('signatures');
  const { id, items } = useWizard();
  const drafts = useDraftActions();
  const { displayName } = useUser();
  const content = useDraft(id, (draft) => draft?.content);
  if (!content) return null;

  const digest = digestOf({ ...content, id }, items);
  const signatures = signaturesOf({ ...content, id }, items);
  const wasCleared = SIGNATURE_FIELDS.some((field) => content[field] && !signatures[field]);
  const boxOf = (field) => ({
    ...{ field, digest },
    signature: signatures[field],
    // What no longer counts goes for good, and its notice with it.
    onChange: (signature) =>
      drafts.edit(id, (now) => ({ ...signaturesOf({ ...now, id }, items), [field]: signature })),
  });

  return (
    <Section title={t('title')}>
      {wasCleared ? (
        <Notice tone="attention">{t('cleared')}</Notice>
      ) : (
        <AppText variant="secondary">{t('optional')}</AppText>
      )}
      <Row gap="lg" align="stretch">
        <SigningBox {...boxOf('operatorSignature')} reasons={REASONS_UNSIGNED} />
        <SigningBox {...boxOf('officerSignature')} defaultName={displayName} />
      </Row>
    </Section>
  );
}
