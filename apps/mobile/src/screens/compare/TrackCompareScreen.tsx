import type { ReactElement } from 'react';
import { Page, Spinner } from '../../components/kit';

export function TrackCompareScreen(): ReactElement {
  return (
    <Page title="">
      <Spinner />
    </Page>
  );
}
