import { useServices } from './useServices';

const HOLD_STEP = 10;

export type StepDirection = -1 | 1;

/** Maps a tap to ±1 and a hold to ±10, each with its haptic. */
export function useStepHandlers(direction: StepDirection, onStep: (delta: number) => void) {
  const services = useServices();
  return {
    onTap() {
      onStep(direction);
      services.playHaptic('light');
    },
    onHold() {
      onStep(direction * HOLD_STEP);
      services.playHaptic('medium');
    },
  };
}
