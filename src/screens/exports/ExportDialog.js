import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPORT_TYPES, fitsOneSheet, SHEET_ROW_LIMIT } from '../../../rules/exports/formats.js';
import AppText from '../../components/AppText';
import Busy from '../../components/Busy';
import Button from '../../components/Button';
import ChoiceGroup from '../../components/ChoiceGroup';
import Dialog from '../../components/Dialog';
import { adviseInAppBrowser } from '../../components/DocumentButtons';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import fileNameFor from '../../exporters/fileNameFor';
import { useExport, useExportSize } from '../../hooks/exports';
import useFormat from '../../hooks/useFormat';
import { errorText } from '../../utils/i18n/errorText';

const grouped = (number) => number.toLocaleString('en-US');

function Size({ query: { data, error }, name, format }) {
  const { t } = useTranslation('exports');
  if (error) return <Notice tone="fail">{errorText(error)}</Notice>;
  if (!data) return <Busy />;
  const { rows } = data;
  return (
    <>
      <AppText>{t('size', { name: t(`names.${name}`), count: rows, rows: grouped(rows) })}</AppText>
      {!fitsOneSheet(rows) && (
        <Notice announced tone={format === 'csv' ? 'attention' : 'info'}>
          {t(`pastLimit.${format}`, { limit: grouped(SHEET_ROW_LIMIT) })}
        </Notice>
      )}
    </>
  );
}

function Progress({ done, rows }) {
  const { t } = useTranslation('exports');
  const words = t('progress', { done: grouped(Math.min(done, rows)), rows: grouped(rows) });
  return (
    <>
      <AppText>{words}</AppText>
      <ProgressBar value={Math.min(done, rows)} max={rows} label={t('download')} />
    </>
  );
}

export default function ExportDialog({ names, filters, onClose }) {
  const { t, i18n } = useTranslation('exports');
  const today = useFormat().today();
  const [name, setName] = useState(names[0]);
  const [format, setFormat] = useState('xlsx');
  const size = useExportSize(name, filters);
  const download = useExport();

  function start() {
    const fileName = fileNameFor(`${t(`names.${name}`)} ${today}`, format);
    const params = { ...filters, language: i18n.language };
    download.start({ name, format, params, fileName }, () => {
      onClose();
      adviseInAppBrowser(t);
    });
  }

  if (download.isPending) {
    const stop = (
      <Button key="stop" variant="secondary" label={t('stop')} onPress={download.stop} />
    );
    return (
      <Dialog visible title={t('title')} onClose={onClose} actions={stop}>
        <Progress done={download.rowsDone} rows={size.data.rows} />
      </Dialog>
    );
  }

  // The size comes first, so that its warning does.
  const action = size.error ? (
    <Button key="retry" label={t('common:actions.retry')} onPress={size.refetch} />
  ) : (
    <Button key="start" icon="download" label={t('start')} disabled={!size.data} onPress={start} />
  );
  return (
    <Dialog visible title={t('title')} onClose={onClose} actions={action}>
      {names.length > 1 && (
        <ChoiceGroup
          stacked
          label={t('what')}
          options={names.map((value) => ({
            value,
            label: t(`names.${value}`),
            description: t(`about.${value}`),
          }))}
          value={name}
          onChange={setName}
        />
      )}
      <ChoiceGroup
        label={t('format')}
        options={Object.keys(EXPORT_TYPES).map((value) => ({
          value,
          label: t(`formats.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <Size query={size} {...{ name, format }} />
      {download.error && (
        <Notice tone="fail" title={t('failed')}>
          {errorText(download.error)}
        </Notice>
      )}
    </Dialog>
  );
}
