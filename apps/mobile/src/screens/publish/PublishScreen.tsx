import type { ReactElement } from 'react';
import { Page, Spinner } from '../../components/kit';

export function PublishScreen(): ReactElement {
  return (
    <Page title="">
      <Spinner />
    </Page>
  );
}
