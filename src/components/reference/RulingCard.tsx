import { StyleSheet } from 'react-native';

import type { RefRuling } from '@/reference/cards';
import { spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { formatDate } from './labels';
import { RuleText } from './RuleText';

export function RulingCard({ ruling }: { ruling: RefRuling }) {
  return (
    <Card testID="card-ruling" style={styles.ruling}>
      <AppText variant="caption" weight="semibold" color="primary">
        {formatDate(ruling.publishedAt)}
      </AppText>
      <RuleText text={ruling.comment} />
    </Card>
  );
}

export function NoRulingsCard() {
  return (
    <Card style={styles.empty}>
      <Icon name="gavel" color="secondaryText" />
      <AppText color="secondaryText">No rulings</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  ruling: { gap: spacing.xs },
  empty: { flexDirection: 'row', alignItems: 'center' },
});
