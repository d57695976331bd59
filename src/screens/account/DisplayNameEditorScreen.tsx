import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/contexts';
import type {ScreenProps} from '../../navigation/stack';
import {DisplayNameForm} from '../signIn/components/DisplayNameForm';

export function DisplayNameEditorScreen({
  navigation,
}: ScreenProps<'DisplayNameEditor'>): ReactNode {
  const {t} = useTranslation();
  return (
    <DisplayNameForm
      title={t('account.changeName')}
      submitLabel={t('common.save')}
      defaultName={useCurrentUser().displayName}
      onSaved={navigation.goBack}
    />
  );
}
