import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import {
  analyzeSpreadsheet,
  type ImportAnalysis,
  type ImportChoices,
} from '@floorcall/domain/guestImport/analyzeSpreadsheet';
import { DATE_ORDER_LABELS, ENCODING_LABELS } from '@floorcall/domain/guestImport/labels';
import { DATE_ORDERS, FILE_ENCODINGS } from '@floorcall/domain/guestImport/types';
import { formatCount } from '@floorcall/domain/text/format';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { Field } from '../../components/Field';
import { BackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { ErrorState } from '../../components/LoadStates';
import { Notice } from '../../components/Notice';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useIsWritable } from '../../hooks/useIsWritable';

import { ColumnMappingList } from './ColumnMappingList';
import { PreviewRows } from './PreviewRows';
import type { GuestFile } from './useGuestFile';
import type { ImportRun } from './useImportRun';

function EncodingField({ file }: { file: GuestFile }): ReactNode {
  return (
    <Field label="Text encoding, if names look wrong">
      <ChipRow>
        {FILE_ENCODINGS.map((encoding) => (
          <Chip
            key={encoding}
            label={ENCODING_LABELS[encoding]}
            isSelected={encoding === file.encoding}
            onPress={() => file.chooseEncoding(encoding)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

interface AnalysisViewProps {
  analysis: ImportAnalysis;
  onChange: (choices: ImportChoices) => void;
}

function AnalysisView({ analysis, onChange }: AnalysisViewProps): ReactNode {
  const { ambiguousDate, garbledRowCount } = analysis;
  return (
    <>
      {garbledRowCount > 0 && (
        <Notice
          tone="warning"
          title={`Garbled text in ${formatCount(garbledRowCount, 'row')}`}
          message="Try another text encoding above. Rows that stay garbled are refused."
        />
      )}
      {ambiguousDate !== null && (
        <Field label={`How is a birth date like ${ambiguousDate} written?`}>
          <ChipRow>
            {DATE_ORDERS.map((dateOrder) => (
              <Chip
                key={dateOrder}
                label={DATE_ORDER_LABELS[dateOrder]}
                isSelected={dateOrder === analysis.dateOrder}
                onPress={() => onChange({ dateOrder })}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <PreviewRows analysis={analysis} />
      <ColumnMappingList analysis={analysis} onChange={onChange} />
    </>
  );
}

export function PreviewStep({
  file,
  onImport,
}: {
  file: GuestFile;
  onImport: ImportRun['start'];
}): ReactNode {
  const { source, spreadsheet } = file;
  const isWritable = useIsWritable();
  // Choices outlast a change of encoding, but apply only to the file that they were made for.
  const [stored, setStored] = useState<{ source: typeof source; choices: ImportChoices }>();
  const choices = stored?.source === source ? stored.choices : undefined;
  const analysis = useMemo(
    () => spreadsheet && analyzeSpreadsheet(spreadsheet, choices ?? {}),
    [spreadsheet, choices],
  );
  const refusal = analysis?.refusal ?? null;

  return (
    <Screen
      header={
        <BackHeader
          title="Check the import"
          subtitle={source?.name}
          actions={
            <IconButton
              icon="folder-open-outline"
              label="Choose another file"
              isDisabled={!isWritable}
              onPress={file.chooseFile}
            />
          }
        />
      }
      footer={
        analysis && (
          <>
            <Notice tone="warning" message={refusal && getErrorMessage(refusal)} />
            <Button
              label={`Import ${formatCount(analysis.rows.length, 'row')}`}
              isDisabled={!isWritable || refusal !== null}
              onPress={() => onImport(analysis.rows, analysis.dateOrder)}
            />
          </>
        )
      }
    >
      <Notice message={analysis && file.errorMessage} />
      <ScreenScrollView>
        <EncodingField file={file} />
        {analysis && (
          <AnalysisView
            analysis={analysis}
            onChange={(changes) => setStored({ source, choices: { ...choices, ...changes } })}
          />
        )}
        {!analysis && file.isLoading && <ListSkeleton />}
        {!analysis && !file.isLoading && (
          <ErrorState error={file.error} onRetry={() => file.chooseEncoding(file.encoding)} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
