import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText, type Ink } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  icon?: IconName;
  ink?: Ink;
  /** At the right. A row that can be tapped shows a chevron unless this is given. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  ink,
  trailing,
  ...props
}: ListRowProps): ReactElement {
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
      </View>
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
  text: { flex: 1, gap: 2 },
});
