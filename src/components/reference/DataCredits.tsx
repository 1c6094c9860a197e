import { StyleSheet, View } from 'react-native';

import { useDataset } from '@/hooks/useReference';
import { spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { formatDate } from './labels';

export function DataCredits() {
  const { rulesDate, cardsDate } = useDataset();
  return (
    <View style={styles.credits}>
      <AppText variant="caption" weight="medium" color="secondaryText" align="center">
        Rules effective {formatDate(rulesDate)}
        {'\n'}Card data as of {formatDate(cardsDate)}
      </AppText>
      <AppText variant="label" weight="regular" color="secondaryText" align="center">
        Card data and rulings come from Scryfall, which does not endorse this app. Tallyheart is
        unofficial Fan Content permitted under the Fan Content Policy. Not approved/endorsed by
        Wizards. Portions of the materials used are property of Wizards of the Coast. ©Wizards of
        the Coast LLC.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ credits: { gap: spacing.sm, padding: spacing.sm } });
