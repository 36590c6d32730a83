import { createContext, use } from 'react';
import type { Membership } from '#/application/rules/membership';
import { planOf } from '#/application/rules/plan';

export const MembershipContext = createContext<Membership>('none');

export const useMembership = () => use(MembershipContext);

export const usePlan = () => planOf(useMembership());
