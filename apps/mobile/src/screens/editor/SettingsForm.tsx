import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseFields, type CourseFieldsProps } from '../../components/courseFields/CourseFields';
import { PunchFields } from '../../components/courseFields/PunchFields';
import { Card, ListRow, Notice, PageScroll } from '../../components/kit';

interface SettingsFormProps extends CourseFieldsProps {
  mapName: string | undefined;
  onChooseMap: () => void;
}

export function SettingsForm({ mapName, onChooseMap, ...fields }: SettingsFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PageScroll>
      <Card>
        <CourseFields {...fields} />
      </Card>
      <Card>
        <PunchFields {...fields} />
      </Card>
      <Card>
        <ListRow
          icon="layers-outline"
          title={t('editor.map.title')}
          detail={mapName ?? t('editor.map.none')}
          onPress={onChooseMap}
        />
        {!!fields.problems.mapId && <Notice tone="danger" message={fields.problems.mapId} />}
      </Card>
    </PageScroll>
  );
}
