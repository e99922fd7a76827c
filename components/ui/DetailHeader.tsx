import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { HasListPaneContext } from '@/contexts/DetailNavigationContext';

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title a link. */
  onTitlePress?: () => void;
  /** Icon buttons and menus at the trailing edge. */
  children?: ReactNode;
}

/** A title above this length takes a smaller size, so that it wraps into fewer lines. */
const LONG_TITLE_LENGTH = 22;

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  back: { marginLeft: -SPACING.md },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actions: { flexDirection: 'row', gap: SPACING.xs },
});

/** The header of a screen in a section's stack. It has no back button beside a list pane. */
export function DetailHeader({
  title,
  subtitle,
  onTitlePress,
  children,
}: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstDetail = useNavigationState((state) => state.routes[1]?.key === route.key);
  const isBesideList = use(HasListPaneContext) && isFirstDetail;

  const titles = (
    <>
      <Text
        variant={title.length > LONG_TITLE_LENGTH ? 'value' : 'name'}
        role="heading"
        maxFontSizeMultiplier={1.15}
      >
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </>
  );

  return (
    <View style={styles.header}>
      {!isBesideList && (
        <View style={styles.back}>
          <IconButton
            icon="arrow-left"
            accessibilityLabel={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        </View>
      )}
      {onTitlePress ? (
        <Touchable role="link" onPress={onTitlePress} style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}
