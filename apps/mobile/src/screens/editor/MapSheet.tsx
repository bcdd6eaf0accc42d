import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapChooser } from '../../components/courseFields/MapChooser';
import { Button, Notice, Sheet } from '../../components/kit';
import { useServerInfo } from '../../hooks/useAccount';

type MapSheetProps = ComponentProps<typeof MapChooser> & { onClose: () => void };

export function MapSheet({ onClose, ...chooser }: MapSheetProps): ReactElement {
  const { t } = useTranslation();
  const lacksBaseLayer = useServerInfo()?.baseLayer === null;
  return (
    <Sheet title={t('editor.map.title')} onClose={onClose}>
      <MapChooser {...chooser} />
      {lacksBaseLayer && !chooser.mapId && <Notice message={t('editor.map.noBaseLayer')} />}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
