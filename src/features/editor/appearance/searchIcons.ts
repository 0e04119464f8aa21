import { filterByQuery } from '../../../domain/search';
import { ICON_GROUPS } from './iconGroups';

interface IconResults {
  title: string;
  choices: readonly { value: string; label: string }[];
}

/** Returns the groups that have an icon matching every word of `query`. A blank query matches all. */
export function searchIcons(query: string): IconResults[] {
  // Without a final "s", "dogs" finds the dog.
  const singularQuery = query.replace(/(\S{3})s(?!\S)/gi, '$1');
  return ICON_GROUPS.map(({ title, icons }) => ({
    title,
    choices: filterByQuery(
      Object.entries(icons).map(([value, label]) => ({ value, label })),
      singularQuery,
      ({ value, label }) => `${title} ${value} ${label}`,
    ),
  })).filter(({ choices }) => choices.length > 0);
}
