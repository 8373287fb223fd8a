import type { ReactNode } from 'react';

export function EngageView({ switcher }: { switcher: ReactNode }): ReactNode {
  return switcher;
}
