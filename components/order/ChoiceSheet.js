import { useState } from 'react';
import { createLine } from '../../lib/basket';
import { formatMoney } from '../../rules/money';
import { Button, Chips, Field, Sheet } from '../ui';

/** One row of chips for each of the item's choices. `value` holds the chosen option names. */
function ChoiceChips({ menuItem, currency, value, onChange }) {
  return menuItem.choices.map((choice, choiceIndex) => (
    <Field key={choiceIndex} label={choice.name}>
      <Chips
        label={choice.name}
        options={choice.options.map(({ name, priceDelta }) => ({
          value: name,
          label: priceDelta > 0 ? `${name} +${formatMoney(priceDelta, currency)}` : name,
        }))}
        value={value[choiceIndex]}
        onChange={(name) =>
          onChange(value.map((current, index) => (index === choiceIndex ? name : current)))
        }
      />
    </Field>
  ));
}

export function ChoiceSheet({ menuItem, currency, onChoose, onClose }) {
  const [line, setLine] = useState(() => createLine(menuItem));
  function chooseLine() {
    onChoose(line);
    onClose();
  }
  return (
    <Sheet
      title={menuItem.name}
      onClose={onClose}
      footer={
        <Button label={`Add for ${formatMoney(line.unitPrice, currency)}`} onPress={chooseLine} />
      }
    >
      <ChoiceChips
        menuItem={menuItem}
        currency={currency}
        value={line.options}
        onChange={(options) => setLine(createLine(menuItem, options))}
      />
    </Sheet>
  );
}
