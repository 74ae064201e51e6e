export const ITEM_TYPES = [
  "drum",
  "trunk",
  "box",
  "suitcase",
  "appliance",
  "furniture",
  "personal_effects",
] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const ITEM_NAMES: Record<ItemType, { label: string; one: string; many: string }> = {
  drum: { label: "Drum", one: "drum", many: "drums" },
  trunk: { label: "Trunk", one: "trunk", many: "trunks" },
  box: { label: "Box", one: "box", many: "boxes" },
  suitcase: { label: "Suitcase", one: "suitcase", many: "suitcases" },
  appliance: { label: "Appliance", one: "appliance", many: "appliances" },
  furniture: { label: "Furniture", one: "piece of furniture", many: "pieces of furniture" },
  personal_effects: {
    label: "Personal effects",
    one: "pack of personal effects",
    many: "packs of personal effects",
  },
};

export interface Goods {
  itemType: ItemType;
  quantity: number;
}

export function counted(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** One entry for each type, in the order of first appearance. */
export function totalGoods(lines: readonly Goods[]): Goods[] {
  const totals = new Map<ItemType, number>();
  for (const { itemType, quantity } of lines) totals.set(itemType, (totals.get(itemType) ?? 0) + quantity);
  return [...totals].map(([itemType, quantity]) => ({ itemType, quantity }));
}

/** "2 drums, 1 trunk" */
export function describeGoods(lines: readonly Goods[]): string {
  return totalGoods(lines)
    .map(({ itemType, quantity }) => counted(quantity, ITEM_NAMES[itemType].one, ITEM_NAMES[itemType].many))
    .join(", ");
}
