const MAX_BUNDLE_BYTES = 8_000_000;
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|e2e)\//;
const ICON_FONT_PATTERN = /\/@expo\/vector-icons\/.*\.ttf$/;

export interface ReleaseBundle {
  byteCount: number;
  /** From the source map, which lists assets too. A path starts with `/` at the project root. */
  sourcePaths: string[];
}

/** Returns one message for each violated release rule. */
export function findBundleViolations({ byteCount, sourcePaths }: ReleaseBundle): string[] {
  const violations: string[] = [];
  if (byteCount >= MAX_BUNDLE_BYTES) {
    violations.push(`byteCount must be below ${MAX_BUNDLE_BYTES}, received ${byteCount}`);
  }
  for (const sourcePath of sourcePaths) {
    if (TOOLING_SOURCE_PATTERN.test(sourcePath)) {
      violations.push(`includes development code: ${sourcePath}`);
    }
    if (ICON_FONT_PATTERN.test(sourcePath) && !sourcePath.endsWith('/MaterialCommunityIcons.ttf')) {
      violations.push(`includes an unused icon font: ${sourcePath}`);
    }
  }
  return violations;
}
