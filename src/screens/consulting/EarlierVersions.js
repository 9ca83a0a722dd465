import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import MoreButton from '../../components/MoreButton';
import ConsultingSheet from '../../forms/components/consulting/ConsultingSheet';
import { useOlderVersions } from '../../hooks/consulting';
import useFormat from '../../hooks/useFormat';
import { describeSession } from '../../utils/i18n/consulting';

/** What a consulting record said before each amendment, newest first. */
export default function EarlierVersions({ session }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const older = useOlderVersions(session);
  const versions = [...session.versions, ...older.items];
  if (versions.length === 0) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={t('record.earlier', { kept: versions[0].revision })}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open &&
        versions.map((version) => (
          <ConsultingSheet
            key={version.revision}
            title={t('record.version', {
              revision: version.revision,
              time: format.dateTime(version.updatedAt),
            })}
            words={describeSession(version, t, format, session.officerName)}
          />
        ))}
      {open && <MoreButton query={older} />}
    </>
  );
}
