import { useState } from 'react';
import { useLocationRequest } from '../../lib/hooks/useLocationRequest';
import { Button, Chips, ErrorNotice, Field, Section, Sheet } from '../ui';

const NEARBY_RADIUS_KM = 25;

export function CityChips({ cities, value, onChange }) {
  const options = [
    { value: null, label: 'All cities' },
    ...cities.map(({ name }) => ({ value: name, label: name })),
  ];
  return (
    <Field label="City">
      <Chips label="City" options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function LocationPicker({ title, selection, options, onApply }) {
  const [isOpen, setIsOpen] = useState(false);
  function applyChanges(changes) {
    onApply({ ...selection, ...changes });
    setIsOpen(false);
  }
  const locate = useLocationRequest((coordinates) =>
    applyChanges({ coordinates, radiusKm: NEARBY_RADIUS_KM }),
  );
  const label = selection.radiusKm
    ? `Within ${selection.radiusKm} km`
    : (selection.city ?? 'All cities');

  return (
    <>
      <Section title={title} action={{ icon: 'location', label, onPress: () => setIsOpen(true) }} />
      {isOpen && (
        <Sheet
          title="Where are you going out?"
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              icon="navigate"
              label="Use my location"
              isBusy={locate.isPending}
              onPress={locate.run}
            />
          }
        >
          <ErrorNotice error={locate.error} />
          <CityChips
            cities={options.cities}
            value={selection.radiusKm ? undefined : selection.city}
            onChange={(city) => applyChanges({ city, radiusKm: null })}
          />
        </Sheet>
      )}
    </>
  );
}
