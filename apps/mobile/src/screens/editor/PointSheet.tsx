import type { EditTarget, WorkingCourse } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, FormTextField, Row, Sheet } from '../../components/kit';
import { applyDetails, detailsOf, type PointDetails } from './applyDetails';
import { nameOfTarget } from './wording';

interface PointSheetProps {
  course: WorkingCourse;
  target: EditTarget;
  onDone: (course: WorkingCourse) => void;
  onClose: () => void;
}

export function PointSheet({ course, target, onDone, onClose }: PointSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: detailsOf(course, target) });
  const submit = handleSubmit((typed) => {
    const applied = applyDetails(course, target, typed);
    const errors = Object.entries(applied.errors).filter(([, message]) => message);
    for (const [name, message] of errors) setError(name as keyof PointDetails, { message });
    if (errors.length === 0) onDone(applied.course);
  });
  const numberField = (name: 'code' | 'points' | 'order', maxLength: number): ReactElement => (
    <FormTextField
      {...{ control, name, maxLength }}
      label={t(`editor.fields.${name}`)}
      inputMode="numeric"
      selectTextOnFocus
      style={styles.share}
      onSubmitEditing={() => submit()}
    />
  );

  return (
    <Sheet title={nameOfTarget(course, target)} onClose={onClose}>
      {typeof target === 'number' && (
        <Row style={styles.numbers}>
          {numberField('code', 3)}
          {course.type === 'rogaining' && numberField('points', 4)}
          {course.type === 'standard' && numberField('order', 3)}
        </Row>
      )}
      <FormTextField
        control={control}
        name="coordinates"
        label={t('editor.fields.coordinates')}
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
      <Button label={t('common.done')} onPress={submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ numbers: { alignItems: 'flex-start' }, share: { flex: 1 } });
