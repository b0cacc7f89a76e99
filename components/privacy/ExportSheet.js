import { useExportData } from '../../hooks/usePrivacy';
import { Button, Notice, Sheet, Text } from '../ui';
import { FactList } from './FactList';

const BYTES_PER_MEGABYTE = 1_000_000;

const ARCHIVE_FACTS = [
  {
    icon: 'archive-outline',
    title: 'Everything in one ZIP file',
    text: 'Your photos and every record that we hold about you. With many photos it can be large, so Wi-Fi is best.',
  },
  {
    icon: 'share-outline',
    title: 'You choose where it goes',
    text: 'Save or send it when the download ends. Anyone who has the file can open it, so keep it somewhere private.',
  },
];

function describeProgress(byteCount) {
  return byteCount === 0
    ? 'Preparing your file…'
    : `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB downloaded`;
}

export function ExportSheet({ onClose }) {
  const { byteCount, error, isPending, mutate } = useExportData();

  return (
    <Sheet
      isVisible
      title='Download your data'
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone='critical' message={error.message} />}
          {isPending && (
            <Text variant='caption' align='center'>
              {describeProgress(byteCount)}
            </Text>
          )}
          <Button
            label='Download'
            isBusy={isPending}
            onPress={() => mutate(undefined, { onSuccess: onClose })}
          />
          {isPending && (
            <Button
              variant='tertiary'
              label='Cancel download'
              onPress={onClose}
            />
          )}
        </>
      }
    >
      <FactList facts={ARCHIVE_FACTS} />
    </Sheet>
  );
}
