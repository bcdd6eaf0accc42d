import { useEffect } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { invitation } from '../../services/invitation';
import { readEventCode } from '../../utils/joinLink';

/** Where a join link lands while signed out. The Events tab takes the code up after sign-in. */
export function InvitedScreen({ navigation, route }: ScreenProps<'Join'>): null {
  const code = readEventCode(route.params?.code ?? '');
  useEffect(() => {
    if (code) invitation.remember(code);
    navigation.popTo('SignIn');
  }, [code, navigation]);
  return null;
}
