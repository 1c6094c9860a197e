import type { Rectangle } from '@/game/layouts';
import { clampToRange } from '@/game/limits';
import { fontMetrics } from '@/theme/typography';

import { createCenteredRectangle, getCenter, type Size } from '../table/tableGeometry';

/** Height that the name and the chips cover at the near edge. */
export const FOOTER_HEIGHT = 38;
/** Space for the underline below the digits, as a fraction of the font size. */
export const UNDERLINE_SPACE = 0.13;

const MARGIN = 4;
/** Space around the table controls. */
const CLEARANCE = 3;
const MIN_FONT_SIZE = 24;
const SHRINK_FACTOR = 0.97;
/** Numeral font size at text size M, as fractions of the panel. The smaller result applies. */
const FONT_SIZE_FRACTIONS = { height: 0.6, width: 0.46 };
/** Toast size in units of its font size: wide enough for an icon and "+10". */
const TOAST_SIZE_EM = { width: 3.6, height: 1.65 };
const TOAST_FONT_RANGE = { min: 16, max: 28 };
const MAX_SIGN_INSET = 40;
const SIGN_LENGTH_RANGE = { min: 17, max: 32 };

export interface PanelLayoutInput {
  frame: Size;
  /** Areas that the table controls cover. */
  obstacles: Rectangle[];
  characterCount: number;
  textScale: number;
}

export interface ToastSlot extends Rectangle {
  fontSize: number;
}

/** All rectangles are in the player's frame. */
export interface PanelLayout {
  fontSize: number;
  digits: Rectangle;
  /** The full-width text line that contains the digits. */
  line: Rectangle;
  minusSign: Rectangle;
  plusSign: Rectangle;
  toast: ToastSlot;
  /** False only if the panel is too small for the smallest numeral. */
  isClear: boolean;
}

export function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function addClearance(rectangle: Rectangle): Rectangle {
  const { width, height } = rectangle;
  const size = { width: width + 2 * CLEARANCE, height: height + 2 * CLEARANCE };
  return createCenteredRectangle(getCenter(rectangle), size);
}

function getSignZoneWidth(frame: Size): number {
  return clampToRange(frame.width * 0.17, { min: 34, max: 110 });
}

/** Lists the slots at the digits' upper right in order of preference: beside, then above. */
function listToastSlots(input: PanelLayoutInput, digits: Rectangle, fontSize: number): ToastSlot[] {
  const { frame, obstacles } = input;
  const width = fontSize * TOAST_SIZE_EM.width;
  const height = fontSize * TOAST_SIZE_EM.height;

  const besideX = digits.x + digits.width + MARGIN;
  const besideY = digits.y - height * 0.4;
  const besideYs = [besideY, ...obstacles.map((obstacle) => obstacle.y + obstacle.height + 1)];
  const maxX = frame.width - MARGIN - width;
  const aboveX = Math.min(besideX - width * 0.3, maxX);
  const aboveXs = [aboveX, ...obstacles.map((obstacle) => obstacle.x - width - 1)];

  return [
    ...besideYs
      .filter((y) => besideX <= maxX && y >= besideY && y < digits.y + height * 0.3)
      .map((y) => ({ x: besideX, y })),
    ...aboveXs
      .filter((x) => x <= aboveX && x + width / 2 >= frame.width / 2)
      .map((x) => ({ x, y: digits.y - height - MARGIN })),
  ].map((position) => ({ ...position, width, height, fontSize }));
}

function createLayout(input: PanelLayoutInput, fontSize: number): PanelLayout {
  const { frame, obstacles, characterCount } = input;
  const digitSize = {
    width: characterCount * fontMetrics.digitWidth * fontSize,
    height: fontMetrics.digitHeight * fontSize,
  };
  const maxCenterY =
    frame.height - FOOTER_HEIGHT - UNDERLINE_SPACE * fontSize - digitSize.height / 2;
  const center = { x: frame.width / 2, y: Math.min(frame.height / 2, maxCenterY) };
  const digits = createCenteredRectangle(center, digitSize);
  const line = {
    x: 0,
    y: center.y - fontSize * fontMetrics.digitCenter,
    width: frame.width,
    height: fontSize * fontMetrics.lineHeight,
  };

  const signInset = Math.min(getSignZoneWidth(frame) * 0.48, MAX_SIGN_INSET);
  const shortSide = Math.min(frame.width, frame.height);
  const signLength = clampToRange(shortSide * 0.085, SIGN_LENGTH_RANGE);
  const signSize = { width: signLength, height: signLength };
  const createSign = (x: number) => createCenteredRectangle({ x, y: center.y }, signSize);
  const plusSign = createSign(frame.width - signInset);

  const isClearOf = (rectangle: Rectangle, others: Rectangle[]) =>
    rectangle.y >= MARGIN && !others.some((other) => areOverlapping(rectangle, other));
  const slots = [clampToRange(shortSide * 0.11, TOAST_FONT_RANGE), TOAST_FONT_RANGE.min].flatMap(
    (toastFontSize) => listToastSlots(input, digits, toastFontSize),
  );
  const toast = slots.find((slot) => isClearOf(slot, [...obstacles, plusSign]));

  return {
    fontSize,
    digits,
    line,
    minusSign: createSign(signInset),
    plusSign,
    toast: toast ?? slots[slots.length - 1] ?? { ...plusSign, fontSize: TOAST_FONT_RANGE.min },
    isClear: toast !== undefined && line.y >= 1 && isClearOf(digits, obstacles),
  };
}

/** Finds the largest numeral, up to the preferred size, that leaves room for the toast. */
export function getPanelLayout(input: PanelLayoutInput): PanelLayout {
  const { frame, textScale } = input;
  // One digit is sized like two, so the numeral keeps its size when life falls below 10.
  const characterCount = Math.max(2, input.characterCount);
  const sizedInput = { ...input, characterCount, obstacles: input.obstacles.map(addClearance) };
  const availableWidth = frame.width - 2 * getSignZoneWidth(frame);
  let layout = createLayout(
    sizedInput,
    Math.min(
      frame.height * FONT_SIZE_FRACTIONS.height * textScale,
      frame.width * FONT_SIZE_FRACTIONS.width * textScale,
      availableWidth / (characterCount * fontMetrics.digitWidth),
    ),
  );
  while (!layout.isClear && layout.fontSize > MIN_FONT_SIZE) {
    layout = createLayout(sizedInput, layout.fontSize * SHRINK_FACTOR);
  }
  return layout;
}
