export const MAX_ITEM_QUANTITY = 50;
export const OPEN_ORDER_STATUSES = ['placed', 'accepted', 'ready'];

/**
 * Picks one option for each of the item's choices, by position in `optionNames`; a missing name means
 * the first option. Returns `{ options, unitPrice }`, or null if a name is not on the menu.
 */
export function resolveItemOptions(menuItem, optionNames = []) {
  const options = menuItem.choices.map((choice, index) =>
    index < optionNames.length
      ? choice.options.find((option) => option.name === optionNames[index])
      : choice.options[0],
  );
  if (optionNames.length > options.length || options.includes(undefined)) return null;
  return {
    options: options.map((option) => option.name),
    unitPrice: options.reduce((price, option) => price + option.priceDelta, menuItem.price),
  };
}

/** Formats an order item as "Gin (Double, Tonic)". */
export function formatItemName({ name, options }) {
  return options.length > 0 ? `${name} (${options.join(', ')})` : name;
}
