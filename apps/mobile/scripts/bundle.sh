#!/usr/bin/env bash
# Builds the iOS and Android release bundles and compiles them with Hermes, as the native release builds do.
set -euo pipefail
cd "$(dirname "$0")/.."

compiler_directory=$(dirname "$(node -p "require.resolve('hermes-compiler/package.json')")")/hermesc
case "$(uname -s)" in
  Darwin) hermesc=$compiler_directory/osx-bin/hermesc ;;
  *) hermesc=$compiler_directory/linux64-bin/hermesc ;;
esac

for platform in ios android; do
  output_directory=build/$platform
  mkdir -p "$output_directory"
  react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$output_directory/index.js" --sourcemap-output "$output_directory/index.js.map"

  if grep -E -o '(apps/mobile|packages/schedule)/(dev|tests)/[^"]*\.tsx?"' "$output_directory/index.js.map"; then
    echo "The $platform release bundle contains the development modules above." >&2
    exit 1
  fi

  "$hermesc" -O -w -emit-binary -output-source-map -out "$output_directory/index.hbc" "$output_directory/index.js"
  echo "$platform Hermes bundle: $(($(wc -c <"$output_directory/index.hbc") / 1000)) kB"
done
