import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import Link from 'iconsax-react-nativejs/dist/cjs/Link21';
import {useEffect, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {Sheet} from '../../components/Sheet';
import {inviteLinkSchema} from '../../validation/inviteLink';

export function PasteInviteSheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'invites.paste'});
  const navigation = useNavigation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(inviteLinkSchema),
    defaultValues: {token: ''},
  });

  const openInvite = handleSubmit(({token}) =>
    navigation.navigate('Invite', {token}),
  );
  // The invite may also open through its link, while the user is copying it in another app.
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <FormTextField
        control={control}
        name="token"
        label={t('link')}
        hint={t('hint')}
        glyph={Link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={openInvite}
      />
      <Button label={t('open')} onPress={openInvite} />
    </Sheet>
  );
}
