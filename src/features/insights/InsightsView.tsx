import type { ReactNode } from 'react';

export function InsightsView({ switcher }: { switcher: ReactNode }): ReactNode {
  return switcher;
}
