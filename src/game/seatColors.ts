/** Values of `Seat.color`, in default seat order. */
export const SEAT_COLORS = [
  '#FF6A55',
  '#FFB22E',
  '#38C793',
  '#48A6F7',
  '#A282F7',
  '#F97DBB',
  '#A9D443',
  '#E4D6BA',
] as const;

export type SeatColor = (typeof SEAT_COLORS)[number];

/** Gives `color` to the item at `index`. An item that already has it receives the old color. */
export function assignColor<Item extends { color: SeatColor }>(
  items: readonly Item[],
  index: number,
  color: SeatColor,
): Item[] {
  const previousColor = items[index]?.color ?? color;
  return items.map((item, itemIndex) => {
    if (itemIndex === index) return { ...item, color };
    return item.color === color ? { ...item, color: previousColor } : item;
  });
}
