import { fold, holds } from '../fold';
import type { FacetOption } from './facetOptions';

export interface OptionRow extends FacetOption {
  key: string;
  inFamily?: boolean;
  /** Set on a family that the user can fold and unfold. */
  unfolded?: boolean;
}

/** The rows of a list of options. A search shows each family's matches, whether it is unfolded or not. */
export function optionRows(
  options: readonly FacetOption[],
  search: string,
  unfoldedValues: readonly string[],
): OptionRow[] {
  const sought = fold(search.trim());
  const fits = ({ value, name }: FacetOption) =>
    holds(sought)(fold(`${value} ${name}`));
  // A label that stands by itself, as a chosen one does, is not repeated in its family.
  const alone = new Set(options.map(({ name }) => name));
  return options.flatMap((option): OptionRow[] => {
    const row = { ...option, key: option.value };
    const members = option.members
      ?.filter(member => fits(member) && !alone.has(member.name))
      .map(member => ({ ...member, key: member.value, inFamily: true }));
    if (!members) return fits(option) ? [row] : [];
    if (sought) return fits(option) || members.length ? [row, ...members] : [];
    const unfolded = unfoldedValues.includes(option.value);
    return [{ ...row, unfolded }, ...(unfolded ? members : [])];
  });
}
