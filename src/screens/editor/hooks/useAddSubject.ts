import type { Category } from '#/application/catalogue';
import { addSubjects, type DraftEdit } from '#/application/forms/draftEdits';
import { usePremiumOffer } from '#/hooks/usePremiumOffer';
import { useServices } from '#/hooks/useServices';

/** Adds a subject if it fits the plan, and otherwise offers Premium first. */
export function useAddSubject(category: Category, edit: (change: DraftEdit) => void) {
  const offerPremium = usePremiumOffer();
  const { newId } = useServices();
  return (name: string, fits: boolean) => {
    const add = () => edit(addSubjects([{ id: newId(), name }]));
    if (fits) add();
    else offerPremium('subjects', add, { category });
  };
}
