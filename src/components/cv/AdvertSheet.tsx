import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { formatNumber } from '@/utils/format';

const MAX_ADVERT_LENGTH = 20_000;

type AdvertFormProps = {
  advert: string;
  onChangeAdvert: (advert: string) => void;
  onChooseFile: () => void;
};

function AdvertForm({ advert, onChangeAdvert, onChooseFile }: AdvertFormProps) {
  // Props cross the sheet's portal one render late, which would revert each keystroke in a native input.
  const [text, setText] = useState(advert);
  const isTooLong = text.length > MAX_ADVERT_LENGTH;

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeAdvert(nextText);
  }

  return (
    <>
      <TextField
        label="Job advert"
        placeholder="Paste the advert's text"
        hint="You'll see which of its skills your CV shows. Your score stays tied to your target role."
        error={isTooLong ? `Shorten it to ${formatNumber(MAX_ADVERT_LENGTH)} characters.` : undefined}
        multiline
        style={{ height: 160 }}
        value={text}
        onChangeText={changeText}
      />
      <Button
        label="Choose your CV"
        icon="cloud-upload-outline"
        isDisabled={text.trim() === '' || isTooLong}
        onPress={onChooseFile}
      />
    </>
  );
}

export function AdvertSheet({ onClose, ...form }: AdvertFormProps & { onClose: () => void }) {
  return (
    <Sheet title="Scan against a job advert" onClose={onClose}>
      <AdvertForm {...form} />
    </Sheet>
  );
}
