import type { ReactElement } from 'react';
import { Page, Spinner } from '../../components/kit';

export function JoinScreen(): ReactElement {
  return (
    <Page title="">
      <Spinner />
    </Page>
  );
}
