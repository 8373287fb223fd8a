import { OUTCOME_LABELS } from '@floorcall/domain/guestImport/labels';
import { formatIssuesCsv, listIssues, type NamedIssue } from '@floorcall/domain/guestImport/plan';
import { formatNumber } from '@floorcall/domain/text/format';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { GroupedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useClose } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/services';
import type { Tone } from '../../theme/colors';

import type { ImportProgress } from './useImportRun';

function CountCard({
  label,
  count,
  tone,
}: {
  label: string;
  count: number;
  tone?: Tone;
}): ReactNode {
  return (
    <Card tone={count > 0 ? tone : undefined} style={styles.countCard}>
      <Text variant="title" isTabular numberOfLines={1}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
    </Card>
  );
}

function IssueRow({ issue }: { issue: NamedIssue }): ReactNode {
  return (
    <ListRow
      title={`Row ${issue.rowNumber} · ${issue.name || 'No name'}`}
      subtitle={issue.cause}
      trailing={
        <Badge
          label={OUTCOME_LABELS[issue.outcome]}
          tone={issue.outcome === 'refused' ? 'danger' : undefined}
        />
      }
    />
  );
}

export function ReportStep({
  progress: { reports, rows },
  fileName,
}: {
  progress: ImportProgress;
  fileName: string;
}): ReactNode {
  const { files } = useServices();
  const closeScreen = useClose();
  const issues = useMemo(() => listIssues(reports, rows), [reports, rows]);
  const refusedIssues = issues.filter((issue) => issue.outcome === 'refused');
  const skippedIssues = issues.filter((issue) => issue.outcome === 'skipped');
  const shareReport = useAction(() =>
    files.shareFile({
      name: 'floorcall-import-report.csv',
      mimeType: 'text/csv',
      content: formatIssuesCsv(issues),
    }),
  );

  return (
    <Screen
      header={<BackHeader title="Import finished" subtitle={fileName} />}
      footer={
        <ButtonRow>
          {issues.length > 0 ? (
            <Button
              label="Share report"
              variant="secondary"
              isLoading={shareReport.isPending}
              onPress={() => shareReport.execute()}
            />
          ) : null}
          <Button label="Done" onPress={closeScreen} />
        </ButtonRow>
      }
    >
      <GroupedList
        items={[...refusedIssues, ...skippedIssues]}
        getKey={(issue) => String(issue.rowNumber)}
        renderRow={(issue) => <IssueRow issue={issue} />}
        header={
          <>
            <ButtonRow>
              <CountCard label="Added" count={rows.length - issues.length} tone="success" />
              <CountCard label="Skipped" count={skippedIssues.length} />
              <CountCard label="Refused" count={refusedIssues.length} tone="danger" />
            </ButtonRow>
            {refusedIssues.length > 0 && (
              <Text variant="caption" color="textSecondary">
                Fix the refused rows and import the whole file again. Nobody is added twice.
              </Text>
            )}
            {issues.length > 0 && <SectionLabel label="Not added" />}
          </>
        }
        emptyState={
          <EmptyState
            picture="checkmark-done-outline"
            title="Every row was added"
            message="They’re under Guests, ready to check in."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  countCard: { gap: 0, alignItems: 'center', paddingHorizontal: 0 },
});
