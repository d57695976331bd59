import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkButton} from '../../components/LinkButton';
import {useSignOut} from '../../hooks/useSignOut';
import {useSessionStore} from '../../store/sessionStore';
import {DisplayNameForm} from './components/DisplayNameForm';

export function DisplayNameScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'signIn.name'});
  const suggestedName = useSessionStore(state => state.suggestedName);
  const {mutate: signOut} = useSignOut();
  return (
    <DisplayNameForm
      title={t('screenTitle')}
      submitLabel={t('submit')}
      defaultName={suggestedName}>
      <LinkButton label={t('switchAccount')} color="muted" onPress={signOut} />
    </DisplayNameForm>
  );
}
