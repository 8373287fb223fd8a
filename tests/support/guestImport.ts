import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import {
  analyzeSpreadsheet,
  type ImportChoices,
} from '@floorcall/domain/guestImport/analyzeSpreadsheet';
import { listIssues, planChunks } from '@floorcall/domain/guestImport/plan';
import { parseSpreadsheet } from '@floorcall/domain/guestImport/spreadsheet';

import type { Room } from './room';

/** The `importGuests` inputs that the app sends for a decoded file, without `venueId`. */
export function prepareImport(text: string, choices: ImportChoices = {}) {
  const { rows, dateOrder, refusal } = analyzeSpreadsheet(parseSpreadsheet(text), choices);
  throwIfRefused(refusal);
  return planChunks(rows).map((chunk) => ({ rows: chunk, dateOrder }));
}

/** Imports a decoded file as the room's owner. */
export async function importText(room: Pick<Room, 'owner' | 'venueId'>, text: string) {
  const inputs = prepareImport(text);
  const reports = [];
  for (const input of inputs) {
    reports.push(
      await room.owner.executeCommand('importGuests', { venueId: room.venueId, ...input }),
    );
  }
  return {
    addedCount: reports.reduce((sum, report) => sum + report.addedCount, 0),
    issues: listIssues(
      reports,
      inputs.flatMap((input) => input.rows),
    ),
  };
}

/** A file of distinct guests. */
export function createMemberList(rowCount: number, { hasMemberNumbers = true } = {}) {
  const lines = Array.from({ length: rowCount }, (_value, index) =>
    ['Ana', 'Ruiz', hasMemberNumbers ? `M${index}` : '', 5_550_000_000 + index].join(),
  );
  return ['First name,Last name,Member no,Phone', ...lines].join('\n');
}
