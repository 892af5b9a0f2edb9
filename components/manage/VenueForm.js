import { useWatch } from 'react-hook-form';
import { requestCoordinates } from '../../lib/device/location';
import { useAction } from '../../lib/hooks/useAction';
import { useApiForm } from '../../lib/hooks/useApiForm';
import { FormChips, FormDecimal, FormMoney, FormScreen, FormText, FormWholeNumber } from '../form';
import { Button, CODE_INPUT_PROPS, Grid, Section } from '../ui';
import { GenreField } from './GenreField';

const AGE_OPTIONS = [18, 21].map((value) => ({ value, label: `${value}+` }));
// The decimal keypad has no minus sign.
const COORDINATE_INPUT_PROPS = { inputMode: undefined, keyboardType: 'numbers-and-punctuation' };

function createDefaultValues(venue) {
  const newVenue = {
    name: '',
    addressText: '',
    city: '',
    lat: null,
    lng: null,
    capacity: 300,
    genres: [],
    timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    currency: 'USD',
    minAge: 18,
    drinkingAge: 21,
    feePct: 0,
    feeFixed: 0,
    taxPct: 0,
  };
  return { ...newVenue, ...venue, payoutAccountId: venue?.payoutAccountId ?? '' };
}

function CoordinateFields({ form }) {
  const locate = useAction(
    () => requestCoordinates({ decimalCount: 5, errorHint: 'Type the coordinates instead.' }),
    {
      onSuccess(coordinates) {
        for (const [name, degrees] of Object.entries(coordinates))
          form.setValue(name, degrees, { shouldDirty: true, shouldValidate: true });
      },
    },
  );
  return (
    <>
      <Grid columnCount={2}>
        <FormDecimal
          form={form}
          name="lat"
          label="Latitude"
          placeholder="40.7033"
          {...COORDINATE_INPUT_PROPS}
        />
        <FormDecimal
          form={form}
          name="lng"
          label="Longitude"
          placeholder="-73.9937"
          {...COORDINATE_INPUT_PROPS}
        />
      </Grid>
      <Button
        variant="secondary"
        isCompact
        icon="navigate"
        label="Use my location"
        isBusy={locate.isPending}
        onPress={locate.run}
      />
    </>
  );
}

function MoneyFields({ form }) {
  const currency = useWatch({ control: form.control, name: 'currency' }).trim().toUpperCase();
  return (
    <Section title="Money">
      <Grid columnCount={2}>
        <FormText
          form={form}
          name="currency"
          label="Currency"
          hint="Fixed at the first sale"
          {...CODE_INPUT_PROPS}
        />
        <FormDecimal form={form} name="taxPct" label="Tax" unit="%" hint="Included in prices" />
        <FormDecimal form={form} name="feePct" label="Pass fee" unit="%" />
        {/^[A-Z]{3}$/.test(currency) && (
          <FormMoney form={form} name="feeFixed" label="Plus, per pass" currency={currency} />
        )}
      </Grid>
      <FormText
        form={form}
        name="payoutAccountId"
        label="Payout account"
        hint="Your account's id at the payment provider. You can add it later."
        autoCapitalize="none"
        autoCorrect={false}
        isOptional
      />
    </Section>
  );
}

/** Creates a venue, or edits `venue`. `children` appear above the fields. */
export function VenueForm({ venue, title, submitLabel, submitValues, onSuccess, children }) {
  const form = useApiForm({
    defaultValues: createDefaultValues(venue),
    submitValues: (values) =>
      submitValues({ ...values, payoutAccountId: values.payoutAccountId.trim() || null }),
    successMessage: 'Venue saved',
    onSuccess,
  });
  return (
    <FormScreen form={form} title={title} submitLabel={submitLabel}>
      {children}
      <FormText
        form={form}
        name="name"
        label="Venue name"
        icon="business-outline"
        autoCapitalize="words"
      />
      <FormText
        form={form}
        name="addressText"
        label="Address"
        icon="location-outline"
        autoComplete="street-address"
      />
      <Grid columnCount={2}>
        <FormText form={form} name="city" label="City" autoCapitalize="words" />
        <FormWholeNumber form={form} name="capacity" label="Capacity" />
      </Grid>
      <CoordinateFields form={form} />
      <FormText
        form={form}
        name="timezone"
        label="Time zone"
        icon="time-outline"
        hint="Event times are entered and shown in this zone. If you change it, check your events' times."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <GenreField form={form} />
      <Grid columnCount={2}>
        <FormChips form={form} name="minAge" label="Entry age" options={AGE_OPTIONS} />
        <FormChips form={form} name="drinkingAge" label="Drinking age" options={AGE_OPTIONS} />
      </Grid>
      <MoneyFields form={form} />
    </FormScreen>
  );
}
