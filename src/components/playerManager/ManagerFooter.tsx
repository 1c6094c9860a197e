import { StyleSheet, View } from 'react-native';

import { useGameStore } from '@/hooks/useStores';
import { useAppNavigation } from '@/navigation/routes';
import type { SelectableCause } from '@/stores/gameStore';
import { spacing } from '@/theme/tokens';

import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { SectionLabel } from '../common/SectionLabel';
import { CAUSE_LABELS } from '../gameLabels';
import { ChoicePill } from './ChoicePill';

const CAUSES: SelectableCause[] = ['manual', 'combat', 'boardWipe'];

export function ManagerFooter({ seatIndex }: { seatIndex: number }) {
  const navigation = useAppNavigation();
  const pendingCause = useGameStore((store) => store.pendingCauses[seatIndex] ?? 'manual');
  const setPendingCause = useGameStore((store) => store.setPendingCause);
  return (
    <View style={styles.footer}>
      <SectionLabel>Next change is</SectionLabel>
      <View role="radiogroup" style={styles.causes}>
        {CAUSES.map((cause) => (
          <ChoicePill
            key={cause}
            testID={`cause-${cause}`}
            role="radio"
            aria-checked={cause === pendingCause}
            label={CAUSE_LABELS[cause].label}
            isSelected={cause === pendingCause}
            onPress={() => setPendingCause(seatIndex, cause)}
          />
        ))}
      </View>
      <ButtonRow>
        <Button
          testID="open-history"
          variant="secondary"
          size="compact"
          icon="history"
          label="History"
          onPress={() => navigation.navigate('History', { seatIndex })}
        />
        <Button
          testID="open-reference"
          variant="secondary"
          size="compact"
          icon="book-open-variant"
          label="Reference"
          onPress={() => navigation.navigate('ReferenceSearch')}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs },
  causes: { flexDirection: 'row', gap: spacing.xs + 2, marginBottom: spacing.xs },
});
