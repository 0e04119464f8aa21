#!/usr/bin/env bash
# Parses the Kotlin and Swift sources under a directory (default: modules). It checks no types.
# Usage: scripts/check-native-syntax.sh [source_directory]
set -euo pipefail
shopt -s globstar failglob

for tool in ktlint ast-grep; do
  if ! command -v "$tool" >/dev/null; then
    echo "$tool is not on PATH. See docs/building.md." >&2
    exit 2
  fi
done

cd "${1:-$(dirname "$0")/../modules}"
kotlin_files=(**/android/src/**/*.kt)
swift_files=(**/ios/**/*.swift)
exit_code=0

ktlint --relative "${kotlin_files[@]}" || exit_code=1

# A rule can match ERROR nodes but not MISSING ones, such as an unclosed brace, so read the printed
# tree. ast-grep's exit code only says whether the pattern matched.
for swift_file in "${swift_files[@]}"; do
  syntax_tree=$(ast-grep run --lang swift --debug-query=sexp --pattern="$(<"$swift_file")" /dev/null 2>&1 || true)
  if [[ $syntax_tree != *'(source_file'* || $syntax_tree =~ \((ERROR|MISSING|UNEXPECTED) ]]; then
    echo "$swift_file: Swift syntax error" >&2
    grep -oE '.{0,80}\((ERROR|MISSING|UNEXPECTED).{0,80}' <<<"$syntax_tree" >&2 || echo "$syntax_tree" >&2
    exit_code=1
  fi
done

echo "Checked ${#kotlin_files[@]} Kotlin and ${#swift_files[@]} Swift files."
exit "$exit_code"
