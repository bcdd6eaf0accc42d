import type { CourseSummary } from '@orienteering/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Touchable, type TouchableProps } from '../../components/kit';
import { CourseThumbnail } from '../../components/map';
import { space } from '../../theme';
import { describeCourse } from './describeCourse';

interface CourseCardProps extends Omit<TouchableProps, 'children'> {
  course: Pick<CourseSummary, 'name' | 'type' | 'controlCount' | 'lengthM' | 'sketch'>;
  leading?: ReactNode;
  /** An icon button, beside the part that can be tapped. */
  action: ReactNode;
  children: ReactNode;
}

export function CourseCard({
  course,
  leading,
  action,
  children,
  ...props
}: CourseCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Touchable style={styles.main} {...props}>
        {leading}
        <CourseThumbnail sketch={course.sketch} type={course.type} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {course.name}
          </AppText>
          <AppText variant="caption" ink="muted">
            {describeCourse(course)}
          </AppText>
          {children}
        </View>
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: space.md, paddingRight: 0 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1, gap: space.xs },
});
