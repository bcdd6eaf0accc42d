import { zodResolver } from '@hookform/resolvers/zod';
import { isApiError, routes, type InputOf } from '@orienteering/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Button, FormError, FormTextField, Notice } from '../../components/kit';
import { OpenInAppButton } from '../../components/OpenInAppButton';
import { useAction } from '../../hooks/useApi';
import { useObserved } from '../../hooks/useObserved';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { session } from '../../services/session';
import { showOnForm } from '../../utils/formErrors';
import { AuthPage } from './AuthPage';
import { NAME_INPUT } from './inputHints';

type Props = ScreenProps<'MagicLink'>;

export function MagicLinkScreen({ navigation, route }: Props): ReactElement {
  const token = route.params?.token ?? '';
  // A second link can arrive while the first is on screen.
  return <Redemption key={token} {...{ token, navigation }} />;
}

/** Only a tap spends the link, since mail scanners open links and run their scripts. */
function Redemption({ token, navigation }: { token: string } & Pick<Props, 'navigation'>) {
  const { t } = useTranslation();
  const current = useObserved(session, ({ user, expired }) => (expired ? null : user));
  const [needsName, setNeedsName] = useState(false);
  const form = useForm({
    resolver: zodResolver(routes.redeemMagicLink.body),
    defaultValues: { token },
  });
  const redeem = useAction(
    (body: InputOf<'redeemMagicLink'>['body']) => api.redeemMagicLink({ body }).then(session.begin),
    {
      onError(error) {
        const asksForName = isApiError(error, 'invalid') && error.details.fields?.displayName;
        if (!asksForName || needsName) return showOnForm(form, error);
        form.setValue('displayName', '');
        setNeedsName(true);
      },
    },
  );
  const submit = form.handleSubmit((body) => redeem.mutate(body));

  // The signed-in screens exist only from the render after the session begins.
  useEffect(() => {
    if (!redeem.isSuccess) return;
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'NewPassword' }] });
  }, [redeem.isSuccess, navigation]);

  const isWhole = !!token && routes.redeemMagicLink.body.safeParse({ token }).success;
  const isUsable = isWhole && !isApiError(redeem.error, 'bad_link');
  const leave = {
    label: t(current ? 'auth.redeem.home' : 'auth.redeem.signIn'),
    onPress: () => navigation.reset({ routes: [{ name: current ? 'Home' : 'SignIn' }] }),
  };

  if (!isUsable) {
    return (
      <AuthPage title={t('auth.redeem.title')}>
        <Notice tone="danger" message={redeem.error?.message ?? t('auth.redeem.incomplete')} />
        <Button {...leave} />
      </AuthPage>
    );
  }
  return (
    <AuthPage title={t('auth.redeem.title')} otherWay={leave}>
      <AppText ink="muted">
        {t(needsName ? 'auth.redeem.needsName' : 'auth.redeem.explain')}
      </AppText>
      {current && redeem.isIdle && (
        <Notice message={t('auth.redeem.replaces', { email: current.email })} />
      )}
      {needsName && (
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('auth.displayName')}
          hint={t('auth.displayNameHint')}
          autoFocus
          onSubmitEditing={() => submit()}
          {...NAME_INPUT}
        />
      )}
      <FormError control={form.control} />
      <Button label={t('auth.redeem.continue')} busy={redeem.isPending} onPress={submit} />
      <OpenInAppButton path={`magic?token=${encodeURIComponent(token)}`} />
    </AuthPage>
  );
}
