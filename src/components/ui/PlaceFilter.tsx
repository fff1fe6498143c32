import { useState } from 'react';

import { Button } from './Button';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

type PlaceFilterProps = {
  /** An empty value is no filter. */
  value: string;
  onChange: (place: string) => void;
  emptyLabel: string;
  suggestions: string[];
};

/** A filter chip that opens a sheet in which to pick or type a town. */
export function PlaceFilter({ value, onChange, emptyLabel, suggestions }: PlaceFilterProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectPlace(place: string): void {
    setIsOpen(false);
    onChange(place.trim());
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
          <PlaceForm value={value} onChange={selectPlace} emptyLabel={emptyLabel} suggestions={suggestions} />
        </Sheet>
      )}
    </>
  );
}

function PlaceForm({ value, onChange, emptyLabel, suggestions }: PlaceFilterProps) {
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
        options={['', ...suggestions].map((place) => ({ value: place, label: place || emptyLabel }))}
        value={text}
        onChange={onChange}
      />
      <Button label="Show results" onPress={() => onChange(text)} />
    </>
  );
}
