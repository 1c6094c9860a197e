import { useState } from 'react';

import { STARTING_LIFE_RANGE } from '@/game/limits';
import { parseStartingLife } from '@/game/startingLife';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SegmentedControl, type Segment } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';

const PRESETS = [20, 30, 40];

const SEGMENTS: Segment<number | 'other'>[] = [
  ...PRESETS.map((life) => ({ value: life, label: String(life), testID: `life-preset-${life}` })),
  { value: 'other', label: 'Other', icon: 'pencil', testID: 'life-preset-other' },
];

const ERROR_MESSAGE = `Enter a whole number from ${STARTING_LIFE_RANGE.min} to ${STARTING_LIFE_RANGE.max}.`;

interface StartingLifeCardProps {
  title: string;
  life: number | null;
  /** Receives null while the typed text is invalid. */
  onChange(life: number | null): void;
}

export function StartingLifeCard({ title, life, onChange }: StartingLifeCardProps) {
  // Null until the user chooses "Other" or types.
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? String(life);
  const segment = typedText === null && life !== null && PRESETS.includes(life) ? life : 'other';

  function selectSegment(value: number | 'other') {
    setTypedText(value === 'other' ? text : null);
    if (value !== 'other') onChange(value);
  }

  function changeText(newText: string) {
    setTypedText(newText);
    onChange(parseStartingLife(newText));
  }

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <SegmentedControl segments={SEGMENTS} value={segment} onChange={selectSegment} />
      {segment === 'other' && (
        <TextField
          testID="starting-life-input"
          label="Life total"
          inputMode="numeric"
          autoFocus={typedText !== null}
          selectTextOnFocus
          value={text}
          onChangeText={changeText}
          errorMessage={parseStartingLife(text) === null ? ERROR_MESSAGE : null}
        />
      )}
    </Card>
  );
}
