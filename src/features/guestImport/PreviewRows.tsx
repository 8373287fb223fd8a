import type { ImportAnalysis } from '@floorcall/domain/guestImport/analyzeSpreadsheet';
import { checkColumnMapping } from '@floorcall/domain/guestImport/columns';
import { getRowName, parseImportRow } from '@floorcall/domain/guestImport/parseRow';
import { selectPreviewRows } from '@floorcall/domain/guestImport/plan';
import type { DateOrder, ImportRow } from '@floorcall/domain/guestImport/types';
import type { GuestFields } from '@floorcall/domain/guests/api';
import { getFullName } from '@floorcall/domain/guests/rules';
import { preventBreaksInParts } from '@floorcall/domain/text/lineBreaks';
import { formatCalendarDate } from '@floorcall/domain/time/format';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { getServerTime } from '../../stores/clockStore';
import { useVenue } from '../../stores/sessionStore';

function describeFields({ memberNo, phone, birthDate }: GuestFields): string {
  return [
    memberNo ? `#${memberNo}` : 'New member number',
    phone,
    birthDate && formatCalendarDate(birthDate),
  ]
    .filter(Boolean)
    .join(' · ');
}

function PreviewRow({
  row,
  dateOrder,
}: {
  row: ImportRow;
  dateOrder: DateOrder | null;
}): ReactNode {
  const parsedRow = parseImportRow(row, dateOrder, useVenue(), getServerTime());
  const name = getFullName(getRowName(row)).trim() || 'No name';
  return 'fields' in parsedRow ? (
    <ListRow
      title={name}
      subtitle={preventBreaksInParts(describeFields(parsedRow.fields))}
      leading={<Avatar name={name} />}
    />
  ) : (
    <ListRow
      title={name}
      subtitle={`Row ${row.rowNumber} · ${parsedRow.cause}`}
      leading={<IconTile icon="alert-circle" tone="warning" />}
    />
  );
}

/** A few rows as they will be registered. */
export function PreviewRows({ analysis }: { analysis: ImportAnalysis }): ReactNode {
  const { rows, mapping, dateOrder } = analysis;
  if (rows.length === 0 || checkColumnMapping(mapping)) return null;
  return (
    <>
      <SectionLabel label="Preview" />
      <ListGroup>
        {selectPreviewRows(rows).map((row) => (
          <PreviewRow key={row.rowNumber} row={row} dateOrder={dateOrder} />
        ))}
      </ListGroup>
    </>
  );
}
