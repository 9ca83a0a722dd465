import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { useEditPremises } from '../../hooks/admin';
import { confirm } from '../../stores/confirm';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/i18n/errorText';
import ClosingDialog from './ClosingDialog';

/** What only a lead officer does to a premises. */
export default function LeadActions({ premises }) {
  const { t } = useTranslation('premises');
  const navigation = useNavigation();
  const [isClosing, setClosing] = useState(false);
  const { id, name, closedOn, successor } = premises;
  const edit = useEditPremises(id);

  async function reopen() {
    const question = { title: t('reopening.question', { name }), message: t('reopening.effect') };
    if (!(await confirm({ ...question, confirmLabel: t('reopening.action') }))) return;
    edit.mutate(
      { closedOn: null },
      {
        onSuccess: () => showToast(t('reopening.done')),
        onError: (error) => showToast(errorText(error, 'premises'), 'fail'),
      },
    );
  }

  const action = (label, icon, onPress, busy) => (
    <Button compact variant="quiet" label={t(label)} {...{ icon, onPress, busy }} />
  );
  const open = (route) => () => navigation.navigate(route, { id });
  const isTakenOver = Boolean(successor) && !successor.closedOn;
  return (
    <Row>
      {action('detail.edit', 'edit-2', open('AdminPremises'))}
      {!(closedOn && successor) && action('handover.action', 'repeat', open('AdminHandover'))}
      {!closedOn && action('closing.action', 'x-circle', () => setClosing(true))}
      {closedOn && !isTakenOver && action('reopening.action', 'rotate-ccw', reopen, edit.isPending)}
      {isClosing && <ClosingDialog premises={premises} onClose={() => setClosing(false)} />}
    </Row>
  );
}
