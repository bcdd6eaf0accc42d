import type { ReactElement } from 'react';
import { Page, Spinner } from '../../components/kit';

export function EventScreen(): ReactElement {
  return (
    <Page title="">
      <Spinner />
    </Page>
  );
}
