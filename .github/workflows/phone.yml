# This workflow has not been run yet.
name: Phone builds

on:
  workflow_dispatch:
  pull_request:

permissions:
  contents: read

jobs:
  android:
    runs-on: ubuntu-latest
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with: { node-version: 24, cache: npm }
      - uses: actions/setup-java@v4
        with: { distribution: temurin, java-version: 17 }
      - run: npm ci
      - run: ./gradlew assembleRelease -PreactNativeArchitectures=arm64-v8a
        working-directory: apps/mobile/android

  ios:
    runs-on: macos-latest
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with: { node-version: 24, cache: npm }
      - run: npm ci
      - run: |
          bundle install
          bundle exec pod install
          xcodebuild -workspace WirelessPrinting.xcworkspace -scheme WirelessPrinting \
            -configuration Release -destination 'generic/platform=iOS Simulator' CODE_SIGNING_ALLOWED=NO build
        working-directory: apps/mobile/ios
