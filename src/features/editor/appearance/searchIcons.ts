import { ICON_GROUPS } from './iconGroups';

export interface IconResults {
  title: string;
  choices: { value: string; label: string }[];
}

/** Returns the groups that have an icon matching every word of `query`. A blank query matches all. */
export function searchIcons(query: string): IconResults[] {
  // Without a final "s", "dogs" finds the dog.
  const words = query
    .toLowerCase()
    .split(/\s+/)
    .map((word) => word.replace(/(...)s$/, '$1'));
  return ICON_GROUPS.map(({ title, icons }) => ({
    title,
    choices: Object.entries(icons)
      .map(([value, label]) => ({ value, label }))
      .filter(({ value, label }) => {
        const text = `${title} ${value} ${label}`.toLowerCase();
        return words.every((word) => text.includes(word));
      }),
  })).filter(({ choices }) => choices.length > 0);
}
