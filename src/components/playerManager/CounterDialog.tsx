import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { findLastEmoji } from '@/game/emoji';
import { normalizeLabel } from '@/game/labels';
import { MAX_LABEL_LENGTH } from '@/game/limits';
import type { CustomCounter } from '@/game/schema';
import { useDispatch } from '@/hooks/useStores';
import { spacing } from '@/theme/tokens';

import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';
import { DEFAULT_EMOJI, EmojiGrid } from './EmojiGrid';

/** Holds the current emoji and a newly typed one. */
const MAX_EMOJI_INPUT_LENGTH = 64;

interface CounterDialogProps {
  seatIndex: number;
  /** The counter to edit; undefined adds one. */
  counter: CustomCounter | undefined;
  onClose(): void;
}

export function CounterDialog({ seatIndex, counter, onClose }: CounterDialogProps) {
  const dispatch = useDispatch();
  const [emojiText, setEmojiText] = useState(counter?.emoji ?? DEFAULT_EMOJI);
  const [label, setLabel] = useState(counter?.label ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const emoji = findLastEmoji(emojiText);
  const hasLabel = normalizeLabel(label) !== '';

  function saveCounter() {
    setWasSubmitted(true);
    if (!emoji || !hasLabel) return;
    dispatch(
      counter
        ? { type: 'editCounter', counterId: counter.id, emoji, label }
        : { type: 'addCounter', seatIndex, emoji, label },
    );
    onClose();
  }

  return (
    <Dialog
      title={counter ? 'Edit counter' : 'New counter'}
      confirm={{ label: counter ? 'Save' : 'Add', onPress: saveCounter }}
      onCancel={onClose}
      hasUnsavedInput={label !== (counter?.label ?? '')}
    >
      <View style={styles.fields}>
        <View style={styles.emojiField}>
          <TextField
            testID="counter-emoji-input"
            label="Emoji"
            selectTextOnFocus
            maxLength={MAX_EMOJI_INPUT_LENGTH}
            value={emojiText}
            onChangeText={(text) => setEmojiText(findLastEmoji(text) ?? text)}
            errorMessage={wasSubmitted && !emoji ? 'Pick an emoji.' : null}
          />
        </View>
        <View style={styles.labelField}>
          <TextField
            testID="counter-label-input"
            label="Label"
            placeholder="Such as Clues"
            maxLength={MAX_LABEL_LENGTH}
            value={label}
            onChangeText={setLabel}
            onSubmitEditing={saveCounter}
            errorMessage={wasSubmitted && !hasLabel ? 'Give the counter a label.' : null}
          />
        </View>
      </View>
      <EmojiGrid value={emojiText} onChange={setEmojiText} />
      {counter && (
        <Button
          testID="delete-counter"
          variant="destructive"
          size="compact"
          icon="trash-can"
          label="Delete counter"
          onPress={() => {
            dispatch({ type: 'deleteCounter', counterId: counter.id });
            onClose();
          }}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.sm },
  emojiField: { width: 60 },
  labelField: { flex: 1 },
});
