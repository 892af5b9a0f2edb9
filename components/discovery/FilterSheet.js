import { useForm, useWatch } from 'react-hook-form';
import { useLocationRequest } from '../../lib/hooks/useLocationRequest';
import { formatGenre } from '../../lib/labels';
import { FormChips, FormMoney, FormSwitch } from '../form';
import { Button, ButtonRow, Chips, ErrorNotice, Field, Sheet } from '../ui';
import { CityChips } from './LocationPicker';

// The ceiling is one number for all venues. This currency only fixes its scale at two decimals.
export const PRICE_FILTER_CURRENCY = 'USD';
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
  const locate = useLocationRequest((coordinates, radiusKm) => {
    form.setValue('coordinates', coordinates);
    form.setValue('radiusKm', radiusKm);
  });
  const cities = options.cities.filter(
    ({ name }) => draft.radiusKm || !draft.city || name === draft.city,
  );
  const currencies = [...new Set(cities.map((city) => city.currency))];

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
      <FormMoney
        form={form}
        name="maxPrice"
        label="Highest price"
        hint="In the venue's currency, fees included."
        currency={PRICE_FILTER_CURRENCY}
        unit={currencies.length === 1 ? currencies[0] : null}
        isOptional
      />
      <FormSwitch
        form={form}
        name="hasWaitlist"
        label="Has waitlist"
        hint="Queue from your phone"
      />
    </Sheet>
  );
}
