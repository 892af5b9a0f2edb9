import { useForm, useWatch } from 'react-hook-form';
import { useLocate } from '../../lib/hooks/useLocate';
import { formatGenre } from '../../lib/labels';
import { FormChips, FormMoney, FormSwitch } from '../form';
import { Button, ButtonRow, Chips, ErrorNotice, Field, Sheet } from '../ui';
import { CityChips } from './LocationPicker';

export const NO_FILTERS = {
  genres: [],
  radiusKm: null,
  coordinates: null,
  maxPrice: null,
  hasWaitlist: false,
};
const RADIUS_OPTIONS = [
  { value: null, label: 'Any' },
  ...[2, 5, 10, 25, 100].map((value) => ({ value, label: `${value} km` })),
];

export function countFilters({ genres, radiusKm, maxPrice, hasWaitlist }) {
  return [genres.length > 0, radiusKm !== null, maxPrice !== null, hasWaitlist].filter(Boolean)
    .length;
}

/** Edits a draft of `selection`, which is the filters and the city. Only Apply commits it. */
export function FilterSheet({ selection, options, onApply, onClose }) {
  const form = useForm({ defaultValues: selection });
  const draft = useWatch({ control: form.control });
  const locate = useLocate((coordinates, radiusKm) => {
    form.setValue('coordinates', coordinates);
    form.setValue('radiusKm', radiusKm);
  });
  const currency = (options.cities.find((city) => city.name === draft.city) ?? options.cities[0])
    ?.currency;

  function applyAndClose(newSelection) {
    onApply(newSelection);
    onClose();
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={`Reset (${countFilters(draft)})`}
        onPress={() => applyAndClose({ ...NO_FILTERS, city: draft.city })}
      />
      <Button
        label="Apply filters"
        isBusy={locate.isPending}
        onPress={form.handleSubmit(applyAndClose)}
      />
    </ButtonRow>
  );
  return (
    <Sheet title="Filters" footer={footer} onClose={onClose}>
      {options.genres.length > 0 && (
        <FormChips
          form={form}
          name="genres"
          label="Music"
          options={options.genres.map((value) => ({ value, label: formatGenre(value) }))}
        />
      )}
      <Field label="Distance">
        <Chips
          label="Distance"
          options={RADIUS_OPTIONS}
          value={draft.radiusKm}
          onChange={(radiusKm) =>
            radiusKm ? locate.run(radiusKm) : form.setValue('radiusKm', null)
          }
        />
      </Field>
      <ErrorNotice error={locate.error} />
      {!draft.radiusKm && (
        <CityChips
          cities={options.cities}
          value={draft.city}
          onChange={(city) => form.setValue('city', city)}
        />
      )}
      {currency && (
        <FormMoney
          form={form}
          name="maxPrice"
          label="Highest price"
          hint="Fees included."
          currency={currency}
          isOptional
        />
      )}
      <FormSwitch
        form={form}
        name="hasWaitlist"
        label="Has waitlist"
        hint="Queue from your phone"
      />
    </Sheet>
  );
}
