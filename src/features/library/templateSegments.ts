import { computeSegments, type Segment } from '../../domain/segments';
import { createTemplateContent, type TemplateSource } from '../../domain/templates';
import type { Theme } from '../../theme';

/** Returns the segments of the wheel that `template` would create in `theme`. */
export function computeTemplateSegments(template: TemplateSource, theme: Theme): Segment[] {
  const content = createTemplateContent(template, theme);
  return computeSegments({
    ...content,
    options: content.options.map((option, index) => ({
      ...option,
      id: String(index),
      winCount: 0,
      removed: false,
    })),
  });
}
