import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useHasLargeText } from '../../theme';
import { AppText, type Ink } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  icon?: IconName;
  ink?: Ink;
  /** Beside the text, or under it when the text is large. */
  badge?: ReactNode;
  /** At the right. A row that can be tapped shows a chevron unless this is given. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  ink,
  badge,
  trailing,
  ...props
}: ListRowProps): ReactElement {
  const isStacked = useHasLargeText();
  const content = (
    <>
      {icon && <Icon name={icon} size={22} ink={ink ?? 'brand'} />}
      <View style={styles.text}>
        <AppText variant="label" ink={ink}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="caption" ink="muted">
            {detail}
          </AppText>
        )}
        {isStacked && badge}
      </View>
      {!isStacked && badge}
      {trailing === undefined && props.onPress ? <Icon name="chevron-forward" /> : trailing}
    </>
  );
  return props.onPress ? (
    <Touchable style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
