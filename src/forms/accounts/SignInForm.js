import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { signIn, useSession } from '../../stores/session';
import { errorText } from '../../utils/i18n/errorText';

// Plain state rather than react-hook-form and zod, which would slow every first visit.
export default function SignInForm({ knownLoginId = '' }) {
  const { t, i18n } = useTranslation('accounts');
  const endedBecause = useSession((session) => session.endedBecause);
  const [loginId, setLoginId] = useState(knownLoginId);
  const [password, setPassword] = useState('');
  const [attempt, setAttempt] = useState(null);
  const loginIdInput = useRef(null);
  const passwordInput = useRef(null);

  async function submit() {
    if (attempt?.busy) return;
    if (!loginId.trim() || !password) {
      setAttempt({ incomplete: true });
      (loginId.trim() ? passwordInput : loginIdInput).current.focus();
      return;
    }
    setAttempt({ busy: true });
    await signIn(loginId, password).catch((error) => setAttempt({ error }));
  }

  const required = (text) => (attempt?.incomplete && !text ? t('common:problems.required') : null);
  return (
    <Column gap="lg">
      {!attempt && endedBecause && <Notice tone="attention">{t(`ended.${endedBecause}`)}</Notice>}
      <TextField
        ref={loginIdInput}
        label={t('signIn.loginId')}
        value={loginId}
        onChange={setLoginId}
        error={required(loginId.trim())}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        blurOnSubmit={false}
        onSubmitEditing={() => passwordInput.current.focus()}
      />
      <TextField
        ref={passwordInput}
        secret
        label={t('signIn.password')}
        value={password}
        onChange={setPassword}
        error={required(password)}
        autoComplete="current-password"
        enterKeyHint="go"
        blurOnSubmit={false}
        onSubmitEditing={submit}
      />
      {attempt?.error && (
        <Notice tone="fail">{errorText(attempt.error, 'accounts', i18n.language)}</Notice>
      )}
      <Button label={t('signIn.submit')} busy={attempt?.busy} onPress={submit} />
    </Column>
  );
}
