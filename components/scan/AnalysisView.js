import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { Button, OfflineBanner, ProgressBar, Text } from '../ui';
import { CameraFrame } from './CameraFrame';
import { SweepLine } from './SweepLine';

export function AnalysisView({ uris, submission }) {
  const { error, isUploading, uploadIndex } = submission;
  const uri = uris[Math.min(uploadIndex, uris.length - 1)];

  return (
    <CameraFrame
      background={<Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      panel={
        error ? (
          <FailurePanel
            error={error}
            onRetry={submission.submit}
            onBack={submission.reset}
          />
        ) : (
          <ProgressPanel
            status={
              isUploading
                ? `Sending photo ${uploadIndex + 1} of ${uris.length}`
                : 'Looking at your pattern and texture'
            }
            progress={submission.progress}
          />
        )
      }
    >
      <OfflineBanner message="You're offline. Analysis needs a connection." />
      {!error && <SweepLine />}
    </CameraFrame>
  );
}

function ProgressPanel({ status, progress }) {
  useAnnouncement(status);

  return (
    <View aria-live='polite' style={styles.summary}>
      <Text variant='title' role='heading' align='center'>
        Reading your hair
      </Text>
      <ProgressBar value={progress} label='Scan progress' />
      <Text variant='detail' align='center'>
        {status}
      </Text>
    </View>
  );
}

function FailurePanel({ error, onRetry, onBack }) {
  useAnnouncement(error.message);

  return (
    <>
      <View accessible role='alert' style={styles.summary}>
        <Text variant='title' align='center'>
          {'The scan didn’t finish'}
        </Text>
        <Text variant='detail' align='center'>
          {error.message} Your photos are still here.
        </Text>
      </View>
      <Button label='Retry' onPress={onRetry} />
      <Button label='Back to photos' variant='tertiary' onPress={onBack} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.inline },
});
