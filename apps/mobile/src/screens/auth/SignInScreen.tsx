import type { ReactElement } from 'react';
import { Page, Spinner } from '../../components/kit';

export function SignInScreen(): ReactElement {
  return (
    <Page title="">
      <Spinner />
    </Page>
  );
}
