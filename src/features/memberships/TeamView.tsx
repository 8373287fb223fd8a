import type { ReactNode } from 'react';

export function TeamView({ switcher }: { switcher: ReactNode }): ReactNode {
  return switcher;
}
