import { useState } from 'react';

import { Button } from './Button';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

type LocationFilterProps = {
  /** An empty value is no filter. */
  value: string;
  onChange: (location: string) => void;
  emptyLabel: string;
  suggestions: string[];
};

/** A filter chip that opens a sheet in which to pick or type a town. */
export function LocationFilter({ value, onChange, emptyLabel, suggestions }: LocationFilterProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectLocation(location: string): void {
    setIsOpen(false);
    onChange(location.trim());
  }

  return (
    <>
      <Chip
        icon="location-outline"
        label={value || emptyLabel}
        isSelected={value !== ''}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Location" onClose={() => setIsOpen(false)}>
          <LocationForm
            value={value}
            onChange={selectLocation}
            emptyLabel={emptyLabel}
            suggestions={suggestions}
          />
        </Sheet>
      )}
    </>
  );
}

function LocationForm({ value, onChange, emptyLabel, suggestions }: LocationFilterProps) {
  const [text, setText] = useState(value);
  return (
    <>
      <SearchField
        label="Town or city"
        icon="location-outline"
        autoCapitalize="words"
        textContentType="addressCity"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onChange(text)}
      />
      <ChipGroup
        label="Popular places"
        options={['', ...suggestions].map((location) => ({ value: location, label: location || emptyLabel }))}
        value={text}
        onChange={onChange}
      />
      <Button label="Show results" onPress={() => onChange(text)} />
    </>
  );
}
