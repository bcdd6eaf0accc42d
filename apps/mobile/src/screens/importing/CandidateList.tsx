import { courseDraftSchema, courseProblems, LIMITS } from '@orienteering/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CourseFields } from '../../components/courseFields/CourseFields';
import { MapChooser } from '../../components/courseFields/MapChooser';
import { PunchFields } from '../../components/courseFields/PunchFields';
import { useIsUploadingMap } from '../../components/courseFields/useMapUpload';
import { covers, useOwnMaps } from '../../components/courseFields/useOwnMaps';
import {
  AppText,
  Button,
  Card,
  Notice,
  Page,
  PageList,
  Row,
  Sheet,
  showToast,
} from '../../components/kit';
import { useIsPremium } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useApi';
import { openUpgrade } from '../../navigation/navigationRef';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { createImport } from '../../services/editing/createImport';
import { space } from '../../theme';
import { CandidateCard } from './CandidateCard';
import type { ImportPreview } from './readCandidates';
import { useCandidates } from './useCandidates';

interface CandidateListProps {
  preview: ImportPreview;
  onPickAnother: () => void;
}

export function CandidateList({ preview, onPickAnother }: CandidateListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ImportCourses'>['navigation']>();
  const isPremium = useIsPremium();
  // In a browser the sheet would cover Upgrade, which a course type can open.
  const isFocused = useIsFocused();
  const { candidates, chosen, choose, toggle, edit } = useCandidates(preview.candidates);
  const start = preview.candidates[0]!.course.start!;
  const fittingMap = useOwnMaps().data?.maps.find((map) => covers(map, start));
  const [mapId = fittingMap?.id ?? null, setMapId] = useState<string | null>();
  const isUploading = useIsUploadingMap();
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = candidates.find(({ id }) => id === editedId);
  const [importCourses] = useState(() => createImport(api));
  const sample = candidates[0]!.course;
  const sampleProblems = courseProblems(sample);

  const save = useAction(importCourses, {
    onSuccess(ids) {
      showToast(t('importing.done', { count: ids.length }));
      if (ids.length === 1) navigation.replace('CourseEditor', { courseId: ids[0] });
      else navigation.popTo('Home', { screen: 'MyCourses' });
    },
  });

  function submit(): void {
    if (sampleProblems.punchRadiusM) return showToast(t('importing.badRadius'), 'danger');
    const faulty = chosen.find(({ course }) => !courseDraftSchema.safeParse(course).success);
    if (faulty) return setEditedId(faulty.id);
    const courses = chosen.map(({ id, course }) => ({
      ...courseDraftSchema.parse(course),
      id,
      mapId,
    }));
    save.mutate(courses);
  }

  const header = (
    <View style={styles.stack}>
      <Row>
        <AppText variant="heading" numberOfLines={2} style={styles.fill}>
          {preview.fileName}
        </AppText>
        <Button look="plain" label={t('importing.another')} onPress={onPickAnother} />
      </Row>
      {preview.notes.length > 0 && (
        <Notice title={t('importing.notes')} message={preview.notes.join('\n')} />
      )}
      <Card title={t('editor.map.title')}>
        <MapChooser mapId={mapId} start={start} onChange={setMapId} />
      </Card>
      <Row>
        <AppText variant="heading" role="heading" style={styles.fill}>
          {t('importing.found', { count: candidates.length })}
        </AppText>
        {candidates.length > 1 && isPremium && (
          <Button
            look="plain"
            label={t(chosen.length < candidates.length ? 'importing.all' : 'importing.none')}
            onPress={() =>
              choose(chosen.length < candidates.length ? candidates.map(({ id }) => id) : [])
            }
          />
        )}
      </Row>
    </View>
  );
  const footer = (
    <View style={styles.stack}>
      {candidates.length > 1 && !isPremium && (
        <Notice icon="diamond-outline" message={t('importing.oneOnly')}>
          <Button
            look="outline"
            label={t('importing.upgrade')}
            onPress={() => openUpgrade('moreCourses')}
          />
        </Notice>
      )}
      <Card title={t('importing.punching', { count: candidates.length })}>
        <PunchFields course={sample} problems={sampleProblems} onEdit={(change) => edit(change)} />
      </Card>
    </View>
  );
  const isTooMany = chosen.length > LIMITS.coursesPerImport;

  return (
    <>
      <Page
        title={t('importing.title')}
        footer={
          <Button
            label={
              isTooMany
                ? t('importing.tooMany', { most: LIMITS.coursesPerImport })
                : t('importing.submit', { count: chosen.length })
            }
            disabled={chosen.length === 0 || isTooMany || isUploading}
            busy={save.isPending}
            onPress={submit}
          />
        }
      >
        <PageList
          data={candidates}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          renderItem={({ item }) => (
            <CandidateCard
              course={item.course}
              chosen={chosen.includes(item)}
              onToggle={() => toggle(item.id)}
              onEdit={() => setEditedId(item.id)}
            />
          )}
        />
      </Page>
      {edited && isFocused && (
        <Sheet title={t('importing.details')} onClose={() => setEditedId(null)}>
          <CourseFields
            course={edited.course}
            problems={courseProblems(edited.course)}
            onEdit={(change) => edit(change, edited.id)}
          />
          <Button label={t('common.done')} onPress={() => setEditedId(null)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md }, fill: { flex: 1 } });
