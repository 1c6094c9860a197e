import type { Size } from '../table/tableGeometry';

/** More steps than this are narrower than the line, so they are sampled. */
const MAX_STEP_COUNT = 120;
/** Keeps the line's stroke inside the chart. */
const STROKE_MARGIN = 3;

function sampleValues(values: number[]): number[] {
  if (values.length <= MAX_STEP_COUNT) return values;
  const stride = (values.length - 1) / (MAX_STEP_COUNT - 1);
  return Array.from(
    { length: MAX_STEP_COUNT },
    (_, index) => values[Math.round(index * stride)] ?? 0,
  );
}

/** Returns an SVG path with one step of equal width per value. The scale includes zero. */
export function getStepPath(values: number[], { width, height }: Size): string {
  const steps = sampleValues(values);
  const min = Math.min(0, ...steps);
  const span = Math.max(1, ...steps) - min;
  return steps
    .map((value, index) => {
      const y = STROKE_MARGIN + (1 - (value - min) / span) * (height - 2 * STROKE_MARGIN);
      const x = ((index + 1) / steps.length) * width;
      return `${index === 0 ? 'M0 ' : 'V'}${y.toFixed(1)}H${x.toFixed(1)}`;
    })
    .join('');
}
