import type { ReactNode } from 'react';

export function VenueSummariesScreen(): ReactNode {
  return null;
}
