#!/bin/bash
# An Xcode build phase of the Mikor target, run through React Native's with-environment.sh, which sets NODE_BINARY.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  # The bundle that a device falls back on when it cannot reach Metro.
  ENTRY_FILE=dev/index.tsx
else
  ENTRY_FILE=index.js
  # Xcode's PATH lacks npm, which is installed beside node.
  (cd "$PROJECT_DIR/../../.." && PATH="$(dirname "$NODE_BINARY"):$PATH" npm run check:release)
fi

export ENTRY_FILE
exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
