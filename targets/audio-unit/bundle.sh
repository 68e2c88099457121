#!/bin/bash
# Xcode build phase of the extension: compiles index.plugin.ts into plugin.jsbundle.
set -e

for environment_file in "$PROJECT_DIR/.xcode.env" "$PROJECT_DIR/.xcode.env.local"; do
  if [[ -f "$environment_file" ]]; then source "$environment_file"; fi
done

export PROJECT_ROOT="$PROJECT_DIR/.."
cd "$PROJECT_ROOT"

export ENTRY_FILE="$PWD/index.plugin.ts"
export BUNDLE_NAME=plugin
export BUNDLE_COMMAND=export:embed
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export CLI_PATH
# The extension has no development client, so Debug builds embed a production bundle too.
export CONFIGURATION=Release
unset SKIP_BUNDLING

"$("$NODE_BINARY" --print "require('path').dirname(require.resolve('react-native/package.json'))")/scripts/react-native-xcode.sh"
