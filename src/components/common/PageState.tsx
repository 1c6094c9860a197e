import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/colorScheme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const BADGE_DIAMETER = 104;

interface PageStateProps {
  /** `loading` shows a spinner. */
  icon: IconName | 'loading';
  title: string;
  text?: string;
  action?: { label: string; onPress(): void; testID?: string };
}

/** The loading, empty or error state of a page. */
export function PageState({ icon, title, text, action }: PageStateProps) {
  const colors = useColors();
  return (
    <View style={styles.page}>
      <View style={[styles.badge, { backgroundColor: colors.primaryTint }]}>
        {icon === 'loading' ? (
          <ActivityIndicator aria-label={title} size="large" color={colors.primary} />
        ) : (
          <Icon name={icon} size="xl" color="primary" />
        )}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {text && (
        <AppText color="secondaryText" align="center">
          {text}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  badge: {
    width: BADGE_DIAMETER,
    height: BADGE_DIAMETER,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { alignSelf: 'stretch', marginTop: spacing.sm },
});
