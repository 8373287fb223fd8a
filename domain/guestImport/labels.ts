import type { DateOrder, FileEncoding, ImportField, RowIssue } from './types';

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  firstName: 'First name',
  lastName: 'Last name',
  fullName: 'Full name',
  memberNo: 'Member number',
  phone: 'Phone',
  birthDate: 'Birth date',
  privateNote: 'Private note',
};

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  monthFirst: 'Month first',
  dayFirst: 'Day first',
};

export const OUTCOME_LABELS: Record<RowIssue['outcome'], string> = {
  refused: 'Refused',
  skipped: 'Skipped',
};

export const ENCODING_LABELS: Record<FileEncoding, string> = {
  'utf-8': 'UTF-8',
  'windows-1252': 'Western (Windows)',
  'utf-16': 'UTF-16',
  macintosh: 'Western (Mac)',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  gb18030: 'Chinese, simplified',
  big5: 'Chinese, traditional',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
};
