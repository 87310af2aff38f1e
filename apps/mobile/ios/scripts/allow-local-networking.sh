#!/bin/bash
# An Xcode build phase of the Mikor target. Only a debug build may use cleartext HTTP, to reach Metro and a local API.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
