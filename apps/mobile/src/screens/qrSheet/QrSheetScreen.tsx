import type { Course } from '@orienteering/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Notice, Page, PageList, QueryState, usableData } from '../../components/kit';
import { useAction, useApiQuery } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/routes';
import { printHtml } from '../../services/sharing';
import { COLUMN_WIDTH, space } from '../../theme';
import { ControlCodeCard } from './ControlCodeCard';
import { controlCodesOf, printableSheet, type ControlCode } from './controlCodes';

export function QrSheetScreen({ route }: ScreenProps<'QrSheet'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('getCourse', { params: { id: route.params.courseId } });
  const course = usableData(query);
  return course ? (
    <CodeList course={course} />
  ) : (
    <Page title={t('qrSheet.title')}>
      <QueryState query={query} />
    </Page>
  );
}

function CodeList({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const codes = useMemo(() => controlCodesOf(course), [course]);
  const columns = useWindowDimensions().width >= COLUMN_WIDTH ? 2 : 1;
  const captionOf = ({ seqs }: ControlCode): string =>
    course.type === 'standard'
      ? t('qrSheet.visits', { count: seqs.length, seqs: seqs.join(', ') })
      : t(`common.courseType.${course.type}`);
  const print = useAction(async () =>
    printHtml(await printableSheet(course.name, codes, captionOf)),
  );

  return (
    <Page
      title={t('qrSheet.title')}
      footer={
        <Button
          icon="print-outline"
          label={t('qrSheet.print', { count: codes.length })}
          busy={print.isPending}
          onPress={print.mutate}
        />
      }
    >
      <PageList
        key={columns}
        data={codes}
        keyExtractor={({ code }) => code}
        numColumns={columns}
        columnWrapperStyle={columns > 1 && styles.pair}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        ListHeaderComponent={
          course.punchMethod === 'gps' ? (
            <Notice
              tone="warning"
              title={t('qrSheet.gpsOnlyTitle')}
              message={t(course.locked ? 'qrSheet.gpsOnlyLocked' : 'qrSheet.gpsOnly')}
            />
          ) : (
            <Notice message={t('qrSheet.advice')} />
          )
        }
        renderItem={({ item }) => (
          <ControlCodeCard courseName={course.name} control={item} caption={captionOf(item)} />
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ pair: { gap: space.md } });
