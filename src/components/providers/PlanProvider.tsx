import type { ReactNode } from 'react';
import { PlanContext, useLivePlan } from '#/hooks/usePlan';

export const PlanProvider = ({ children }: { children: ReactNode }) => (
  <PlanContext value={useLivePlan()}>{children}</PlanContext>
);
