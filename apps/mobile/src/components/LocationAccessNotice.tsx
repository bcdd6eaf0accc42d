import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useApi';
import { allowsRacing, gps, type LocationAccess } from '../services/location';
import { systemSettings } from '../services/systemSettings';
import { Button, Notice } from './kit';

const REMEDIES = {
  notAsked: { label: 'allow', apply: gps.requestAccess },
  denied: { label: 'openSettings', apply: systemSettings?.openForApp },
  approximate: { label: 'openSettings', apply: systemSettings?.openForApp },
  switchedOff: { label: 'openSettings', apply: systemSettings?.openForLocation },
  whileInUse: { label: 'allowAlways', apply: gps.widenAccess },
  whileVisible: null,
} as const;

/** What is wrong with the app's access to location, and the way to put it right. */
export function LocationAccessNotice(props: { access?: LocationAccess }): ReactElement | null {
  const { access } = props;
  const { t } = useTranslation();
  const action = useAction((apply: () => Promise<void>) => apply());
  if (!access || access === 'always') return null;

  const remedy = REMEDIES[access];
  const apply = remedy?.apply;
  const blockingTone = access === 'notAsked' ? 'info' : 'danger';
  return (
    <Notice
      tone={allowsRacing(access) ? 'warning' : blockingTone}
      icon="location-outline"
      title={t(`prestart.access.${access}.title`)}
      message={t(
        remedy && !apply ? 'prestart.access.deniedInBrowser' : `prestart.access.${access}.message`,
      )}
    >
      {apply && (
        <Button
          label={t(`prestart.access.${remedy.label}`)}
          look="outline"
          busy={action.isPending}
          onPress={() => action.mutate(apply)}
        />
      )}
    </Notice>
  );
}
