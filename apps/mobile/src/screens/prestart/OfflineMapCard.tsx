import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Detail, Notice, ProgressBar } from '../../components/kit';
import { CourseMapView } from '../../components/map';
import { useCourseTiles } from '../../hooks/useCourseTiles';
import type { DeviceFix, RunSetup } from '../../services/race';
import { radius } from '../../theme';

type OfflineMapCardProps = Pick<RunSetup, 'title' | 'course' | 'map'> & { fix?: DeviceFix };

export function OfflineMapCard({ title, course, map, fix }: OfflineMapCardProps): ReactElement {
  const { t } = useTranslation();
  const { status, progress, retry } = useCourseTiles(course, map);
  const message = t(`prestart.tiles.${status}`);
  return (
    <Card title={title}>
      <CourseMapView still course={course} map={map} position={fix} style={styles.map} />
      {status === 'failed' ? (
        <Notice tone="warning" message={message}>
          <Button label={t('common.retry')} look="outline" onPress={retry} />
        </Notice>
      ) : (
        <Detail
          icon={status === 'saving' ? 'cloud-download-outline' : 'checkmark-circle-outline'}
          text={message}
        />
      )}
      {status === 'saving' && <ProgressBar label={message} share={progress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 0, flexShrink: 0, flexBasis: 170, borderRadius: radius.md },
});
