import { formatNumber } from '@floorcall/domain/text/format';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Headers';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsWritable } from '../../hooks/useIsWritable';
import { spacing } from '../../theme/layout';

import type { ImportProgress, ImportRun } from './useImportRun';

interface ProgressStepProps {
  run: ImportRun;
  progress: ImportProgress;
  fileName: string;
}

export function ProgressStep({ run, progress, fileName }: ProgressStepProps): ReactNode {
  const isDisabled = !useIsWritable();
  const doneCount = progress.chunks.slice(0, progress.reports.length).flat().length;
  const ratio = doneCount / progress.rows.length;
  const percent = Math.floor(ratio * 100);
  const tone = run.isRunning ? 'success' : 'warning';
  // A locked phone suspends the app, and with it the import.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useDiscardGuard(true, {
    title: 'Stop the import?',
    message: 'Guests added so far stay. Import the same file again to add the rest.',
    confirmLabel: 'Stop import',
    cancelLabel: 'Stay here',
    isDestructive: true,
  });

  return (
    <Screen
      header={
        <BackHeader title={run.isRunning ? 'Importing' : 'Import paused'} subtitle={fileName} />
      }
      footer={
        !run.isRunning && (
          <>
            <Notice message={run.errorMessage} />
            <Button label="Continue import" isDisabled={isDisabled} onPress={run.resume} />
          </>
        )
      }
    >
      <View
        accessible
        role="progressbar"
        aria-label="Import progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.picture}>
          <IconTile icon={run.isRunning ? 'cloud-upload-outline' : 'pause'} tone={tone} size={76} />
        </View>
        <Text variant="hero" isCentered isTabular>{`${percent}%`}</Text>
        <ProgressBar ratio={ratio} tone={tone} />
        <Text variant="headline" isCentered isTabular>
          {`${formatNumber(doneCount)} of ${formatNumber(progress.rows.length)} rows`}
        </Text>
        <Text color="textSecondary" isCentered>
          {run.isRunning
            ? 'Keep Floorcall open until it finishes.'
            : 'Nothing is lost or added twice.'}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, justifyContent: 'center', gap: spacing.md, paddingHorizontal: spacing.xl },
  picture: { alignItems: 'center', marginBottom: spacing.sm },
});
