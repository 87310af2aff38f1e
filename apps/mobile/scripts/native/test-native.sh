#!/bin/bash
# Runs the checks of the native code that need neither Xcode nor the Android SDK. Entry point: `npm run test:native`.
set -euo pipefail
cd "$(dirname "$0")/../.."

for tool in swift swiftc ktlint; do
  if ! command -v "$tool" >/dev/null; then
    echo "$tool is not on PATH. See docs/native-extensions.md." >&2
    exit 1
  fi
done

# Git leaves out Pods and build output.
run_on_files() {
  local pattern=$1
  shift
  git ls-files -z --cached --others --exclude-standard -- "$pattern" | xargs -0 "$@"
}

echo '== Swift syntax and style'
run_on_files '*.swift' swiftc -parse
run_on_files '*.swift' swift format lint --strict --parallel

echo '== Kotlin syntax and style'
run_on_files '*.kt' ktlint --relative

echo '== Codegen'
codegen_directory=$(mktemp -d)
trap 'rm -rf "$codegen_directory"' EXIT
react-native codegen --platform all --outputPath "$codegen_directory" >"$codegen_directory/log" || {
  cat "$codegen_directory/log" >&2
  exit 1
}

echo '== Project consistency'
tsx scripts/native/ios-consistency.ts "$codegen_directory"
tsx scripts/native/android-consistency.ts

echo '== MikorKit tests'
swift test --package-path ios/MikorKit --disable-swift-testing
