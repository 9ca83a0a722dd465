import { useTranslation } from 'react-i18next';
import { SaveButton } from '../../components/DocumentButtons';
import { fetchProblemRows } from '../../hooks/imports';
import RowList from './RowList';

export default function ImportProblems({ result: { problems, problemRows }, file, choices }) {
  const { t } = useTranslation('imports');
  const fetchRows = () => fetchProblemRows(t('problemList.fileName'), file, choices);
  const download = <SaveButton compact label={t('problemList.download')} file={fetchRows} />;
  const isCut = new Set(problems.map(({ row }) => row)).size < problemRows;
  return (
    <RowList
      tone="fail"
      title={t('problemList.title')}
      note={t(isCut ? 'problemList.noteCut' : 'problemList.note')}
      action={download}
      items={problems}
      linesOf={({ column, message }) => [column, message]}
    />
  );
}
