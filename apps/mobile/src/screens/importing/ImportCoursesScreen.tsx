import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, EmptyState, ListRow, Notice, Page, PageScroll } from '../../components/kit';
import { useAction } from '../../hooks/useApi';
import { describeError } from '../../utils/format';
import { CandidateList } from './CandidateList';
import { readCandidates, type ImportPreview } from './readCandidates';

const FORMATS = ['iof', 'kml', 'gpx'] as const;

export function ImportCoursesScreen(): ReactElement {
  const { t } = useTranslation();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const read = useAction(readCandidates, {
    onSuccess: (next) => setPreview((current) => next ?? current),
    onError: () => setPreview(null),
  });

  if (preview) {
    return (
      <CandidateList
        key={preview.candidates[0]?.id}
        preview={preview}
        onPickAnother={read.mutate}
      />
    );
  }
  return (
    <Page
      title={t('importing.title')}
      footer={
        <Button
          icon="folder-open-outline"
          label={t('importing.pick')}
          busy={read.isPending}
          onPress={read.mutate}
        />
      }
    >
      <PageScroll>
        {read.error && (
          <Notice
            tone="danger"
            title={t('importing.refused')}
            message={describeError(read.error)}
          />
        )}
        <View>
          <EmptyState
            icon="document-text-outline"
            title={t('importing.intro')}
            message={t('importing.introDetail')}
          />
        </View>
        <Card>
          {FORMATS.map((format) => (
            <ListRow
              key={format}
              icon="checkmark"
              title={t(`importing.formats.${format}`)}
              detail={t(`importing.sources.${format}`)}
            />
          ))}
        </Card>
      </PageScroll>
    </Page>
  );
}
