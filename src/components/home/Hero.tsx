import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { GradientView } from '../common/GradientView';
import { Logo } from './Logo';

const LOGO_SIZES = { large: 122, regular: 62, watermark: 230 };

/** The large hero takes all the height that the rest of an empty Home leaves. */
export function Hero({ size }: { size: 'large' | 'regular' }) {
  const { top } = useSafeAreaInsets();
  return (
    <GradientView
      colors={gradients.hero}
      style={[styles.hero, { paddingTop: top + spacing.xl }, size === 'large' && styles.large]}
    >
      <View style={styles.watermark}>
        <Logo size={LOGO_SIZES.watermark} />
      </View>
      <Logo size={LOGO_SIZES[size]} />
      <AppText
        role="heading"
        variant={size === 'large' ? 'hero' : 'display'}
        color="white"
        scaling="control"
        style={styles.name}
      >
        Tallyheart
      </AppText>
      <AppText weight="medium" color="white" scaling="control" align="center">
        One phone. The whole table.
      </AppText>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    borderBottomLeftRadius: spacing.xxl,
    borderBottomRightRadius: spacing.xxl,
    overflow: 'hidden',
  },
  large: { flexGrow: 1 },
  watermark: {
    position: 'absolute',
    top: -20,
    right: -62,
    opacity: 0.11,
    transform: [{ rotate: '14deg' }],
  },
  name: { marginTop: spacing.sm },
});
