import type {
  ImportAnalysis,
  ImportChoices,
} from '@floorcall/domain/guestImport/analyzeSpreadsheet';
import { assignColumn, findColumnField } from '@floorcall/domain/guestImport/columns';
import { IMPORT_FIELD_LABELS } from '@floorcall/domain/guestImport/labels';
import { MAX_HEADER_ROW_NUMBER } from '@floorcall/domain/guestImport/spreadsheet';
import { IMPORT_FIELDS, type ImportField } from '@floorcall/domain/guestImport/types';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Chip, ChipRow } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { StepperRow } from '../../components/StepperRow';
import { spacing } from '../../theme/layout';

function getFieldLabel(field: ImportField | null): string {
  return field ? IMPORT_FIELD_LABELS[field] : 'Left out';
}

interface ColumnMappingListProps {
  analysis: ImportAnalysis;
  onChange: (choices: ImportChoices) => void;
}

/** The file's columns. Tapping one offers the fields that it can fill. */
export function ColumnMappingList({ analysis, onChange }: ColumnMappingListProps): ReactNode {
  const { columns, headerRowNumber, mapping } = analysis;
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function chooseField(columnIndex: number, field: ImportField | null): void {
    onChange({ mapping: assignColumn(mapping, columnIndex, field) });
    setOpenIndex(null);
  }

  return (
    <>
      <SectionLabel label="Columns" />
      <ListGroup>
        {columns.map(({ header, example }, index) => {
          const field = findColumnField(mapping, index);
          const isOpen = index === openIndex;
          return (
            <View key={index}>
              <ListRow
                title={header}
                subtitle={example || 'Empty'}
                accessibilityLabel={`Column ${header}: ${getFieldLabel(field)}`}
                hasChevron={false}
                trailing={
                  <>
                    <Badge label={getFieldLabel(field)} tone={field ? 'success' : undefined} />
                    <Icon
                      name={isOpen ? 'chevron-up' : 'chevron-down'}
                      size={18}
                      color="textSecondary"
                    />
                  </>
                }
                onPress={() => setOpenIndex(isOpen ? null : index)}
              />
              {isOpen && (
                <View style={styles.options}>
                  <ChipRow isWrapped>
                    {[...IMPORT_FIELDS, null].map((option) => (
                      <Chip
                        key={getFieldLabel(option)}
                        label={getFieldLabel(option)}
                        isSelected={option === field}
                        onPress={() => chooseField(index, option)}
                      />
                    ))}
                  </ChipRow>
                </View>
              )}
            </View>
          );
        })}
        <StepperRow
          title="Heading row"
          subtitle="Guests start under it. 0 if there is none."
          min={0}
          max={MAX_HEADER_ROW_NUMBER}
          value={headerRowNumber}
          onChange={(rowNumber) => onChange({ headerRowNumber: rowNumber })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  options: { paddingBottom: spacing.sm },
});
