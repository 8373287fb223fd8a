import type { ReactNode } from 'react';

export function DealersView({ switcher }: { switcher: ReactNode }): ReactNode {
  return switcher;
}
