set -e
. "$SRCROOT/.xcode.env"
[ ! -f "$SRCROOT/.xcode.env.local" ] || . "$SRCROOT/.xcode.env.local"

cd "$SRCROOT/../../.."
"$NODE_BINARY" scripts/build.ts engine
rsync -a --delete dist/engine/ "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/engine/"
