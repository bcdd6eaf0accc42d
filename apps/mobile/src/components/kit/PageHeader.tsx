import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PageHeaderProps {
  title: string;
  actions?: ReactNode;
  isTab: boolean;
}

export function PageHeader({ title, actions, isTab }: PageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasBack = !isTab && navigation.canGoBack();
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      {hasBack && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <AppText
        variant={isTab ? 'title' : 'heading'}
        role="heading"
        aria-level={1}
        numberOfLines={1}
        style={[styles.title, !hasBack && styles.inset]}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, marginVertical: space.lg, marginRight: space.sm },
  inset: { marginLeft: space.md },
}));
