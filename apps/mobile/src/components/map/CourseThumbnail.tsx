import type { CourseType, Sketch } from '@orienteering/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAP_COLORS, radius, themedStyles, useHasLargeText } from '../../theme';
import { SKETCH_SIDE, sketchPath } from './scene/sketch';

interface CourseThumbnailProps {
  sketch: Sketch;
  type: CourseType;
  size?: number;
}

export const CourseThumbnail = memo(function CourseThumbnail({
  sketch,
  type,
  size = SKETCH_SIDE,
}: CourseThumbnailProps): ReactElement | null {
  const styles = useStyles();
  if (useHasLargeText()) return null;
  return (
    <View aria-hidden style={[styles.paper, { width: size, height: size }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SKETCH_SIDE} ${SKETCH_SIDE}`}>
        <Path
          d={sketchPath(sketch, type)}
          fill="none"
          stroke={MAP_COLORS.overprint}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  paper: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: MAP_COLORS.paper,
  },
}));
