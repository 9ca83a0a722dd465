import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { drawingOf } from '../../../rules/assessments/drawing.js';
import { SIGNER_NAME_LIMIT, typedNameSchema } from '../../../rules/assessments/signatures.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import InkPad from '../../platform/InkPad';
import { colors, layout, radius } from '../../theme';

function Pad({ onDrawing, onFailure, onType }) {
  const { t } = useTranslation('signatures');
  const [attempt, setAttempt] = useState(0);
  function startAgain() {
    setAttempt(attempt + 1);
    onDrawing(null);
  }
  return (
    <>
      <View style={styles.pad}>
        <InkPad
          key={attempt}
          label={t('pad')}
          onStrokes={(strokes) => onDrawing(drawingOf(strokes))}
          onFailure={onFailure}
        />
      </View>
      <Row justify="space-between">
        <Button compact variant="quiet" icon="type" label={t('type')} onPress={onType} />
        <Button compact variant="quiet" icon="rotate-ccw" label={t('clear')} onPress={startAgain} />
      </Row>
    </>
  );
}

/** A large pad, or a typed name for whoever has no pointer. `onSign` gets `{kind, drawing | name}`. */
export default function SigningDialog({ title, statement, defaultName = '', onSign, onClose }) {
  const { t } = useTranslation('signatures');
  const [way, setWay] = useState('draw');
  const [drawing, setDrawing] = useState(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedNameSchema),
    defaultValues: { name: defaultName },
  });
  const draws = way === 'draw';
  const signTyped = handleSubmit(({ name }) => onSign({ kind: 'typed', name: name.trim() }));

  function change(to) {
    setDrawing(null);
    setWay(to);
  }
  function giveUpPad(error) {
    console.warn(error);
    change('padFailed');
  }
  const actions = (
    <>
      <Button variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />
      <Button
        label={t('sign')}
        disabled={draws && !drawing}
        onPress={() => (draws ? onSign({ kind: 'drawn', drawing }) : signTyped())}
      />
    </>
  );

  return (
    <Dialog visible {...{ title, onClose, actions }} scroll={!draws} style={draws && styles.large}>
      <AppText>{statement}</AppText>
      {draws ? (
        <Pad onDrawing={setDrawing} onFailure={giveUpPad} onType={() => change('type')} />
      ) : (
        <>
          {way === 'padFailed' && <Notice tone="attention">{t('padFailed')}</Notice>}
          <FormField
            control={control}
            name="name"
            label={t('name')}
            limit={SIGNER_NAME_LIMIT}
            autoFocus
            onSubmitEditing={() => signTyped()}
          />
          <Button
            compact
            variant="quiet"
            icon="edit-3"
            label={t('draw')}
            onPress={() => change('draw')}
          />
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  large: { maxWidth: layout.narrowWidth, maxHeight: 560 },
  pad: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.chip,
  },
});
