import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { setPagePath } from '../platform/browserPage';
import { reportError } from '../platform/crashReports';
import Button from './Button';
import SignInCard from './SignInCard';

function CrashNotice({ onContinue }) {
  const { t } = useTranslation('accounts');
  return (
    <SignInCard icon="alert-triangle" title={t('crash.title')} message={t('crash.message')}>
      <Button label={t('crash.continue')} onPress={onContinue} />
    </SignInCard>
  );
}

/** After a crash, starts the screens afresh from Home. Drafts live outside them, and are kept. */
export default class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportError(error);
  }

  startAfresh = () => {
    setPagePath('/');
    this.setState({ crashed: false });
  };

  render() {
    return this.state.crashed ? <CrashNotice onContinue={this.startAfresh} /> : this.props.children;
  }
}
