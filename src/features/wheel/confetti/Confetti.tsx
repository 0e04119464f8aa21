import type { ReactNode } from 'react';

export function Confetti(): ReactNode {
  return null;
}
