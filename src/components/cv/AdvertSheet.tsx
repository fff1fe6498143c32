import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { formatNumber } from '@/utils/format';

const MAX_ADVERT_LENGTH = 20_000;

type AdvertSheetProps = {
  advert: string;
  onChangeAdvert: (advert: string) => void;
  onChooseFile: () => void;
  onClose: () => void;
};

export function AdvertSheet({ advert, onChangeAdvert, onChooseFile, onClose }: AdvertSheetProps) {
  const isTooLong = advert.length > MAX_ADVERT_LENGTH;
  return (
    <Sheet title="Scan against a job advert" onClose={onClose}>
      <TextField
        label="Job advert"
        placeholder="Paste the advert's text"
        hint="You'll see which of its skills your CV shows. Your score stays tied to your target role."
        error={isTooLong ? `Shorten it to ${formatNumber(MAX_ADVERT_LENGTH)} characters.` : undefined}
        multiline
        style={{ height: 160 }}
        value={advert}
        onChangeText={onChangeAdvert}
      />
      <Button
        label="Choose your CV"
        icon="cloud-upload-outline"
        isDisabled={advert.trim() === '' || isTooLong}
        onPress={onChooseFile}
      />
    </Sheet>
  );
}
