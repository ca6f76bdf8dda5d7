import assert from 'node:assert/strict';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { parse } from '@bacons/xcode/json';
import { inMobile } from './paths.ts';
import { reactNative } from './tools.ts';

const read = (path: string) => readFileSync(inMobile(path), 'utf8');
const matches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1] ?? '');

interface XcodeObject {
  isa: string;
  path?: string;
  fileRef?: string;
  files?: string[];
  buildSettings?: Record<string, string>;
}

export function checkProjectPaths(): void {
  const objects = parse(read('ios/WirelessPrinting.xcodeproj/project.pbxproj')).objects as Record<
    string,
    XcodeObject
  >;
  const all = Object.values(objects);
  const built = all.flatMap(({ files = [] }) => files).map((id) => objects[objects[id]?.fileRef ?? '']?.path);
  for (const source of globSync('{WirelessPrinting,ShareExtension}/*.{swift,xcprivacy,xcassets}', {
    cwd: inMobile('ios'),
  })) {
    assert(built.includes(source), `${source} is in no Xcode target`);
  }
  const xcode = all.flatMap(({ path, buildSettings }) => [
    path,
    buildSettings?.INFOPLIST_FILE,
    buildSettings?.CODE_SIGN_ENTITLEMENTS,
  ]);
  const named = [
    ...xcode
      .filter((path) => /\.(swift|plist|xcprivacy|xcassets|entitlements)$/.test(path ?? ''))
      .map((path) => `ios/${path}`),
    ...matches(read('ios/Podfile'), /:path => '(.+?)'/g).map((path) => `ios/${path}`),
    ...matches(read('android/settings.gradle'), /includeBuild\(["'](.+?)["']/g).map(
      (path) => `android/${path}`,
    ),
    ...matches(read('android/app/build.gradle'), /\bfile\("(.+?)"/g).map((path) => `android/app/${path}`),
  ];
  assert.deepEqual(
    named.filter((path) => !existsSync(inMobile(path))),
    [],
    'The projects name missing files',
  );
}

export function checkPermissions(): void {
  const needs = {
    'ios/WirelessPrinting/Info.plist': [
      'NSCameraUsageDescription',
      'NSContactsUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSLocalNetworkUsageDescription',
      ...matches(/TYPES: .*/.exec(read('src/platform/discovery.ts'))?.[0] ?? '', /'(\w+)'/g).map(
        (type) => `_${type}._tcp`,
      ),
    ],
    'android/app/src/main/AndroidManifest.xml': [
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'READ_CONTACTS',
      'FOREGROUND_SERVICE_DATA_SYNC',
    ],
  };
  for (const [file, names] of Object.entries(needs)) {
    for (const name of names) assert(read(file).includes(name), `${file} lacks ${name}`);
  }
}

export async function checkAutolinking(): Promise<void> {
  const { dependencies } = JSON.parse(await reactNative('config')) as {
    dependencies: Record<string, { platforms: Record<string, unknown> }>;
  };
  const unlinked = Object.entries(dependencies).filter(
    ([, { platforms }]) => !platforms.ios || !platforms.android,
  );
  assert('@op-engineering/op-sqlite' in dependencies, 'Autolinking found no libraries');
  assert.deepEqual(
    unlinked.map(([name]) => name),
    [],
  );
}

const withoutSpace = (text: string) => text.replace(/\s/g, '');
const KOTLIN_TYPES: Record<string, string> = { double: 'Double', boolean: 'Boolean' };

/** Each generated method must appear, with the same argument names and types, in the Objective-C++ and the Kotlin. */
export async function checkCodegen(): Promise<void> {
  await Promise.all(
    ['ios', 'android'].map((platform) =>
      reactNative('codegen', '--platform', platform, '--outputPath', `out/codegen/${platform}`),
    ),
  );
  const generated = (name: string) =>
    read(globSync(`out/codegen/**/${name}`, { cwd: inMobile() })[0] ?? name);
  for (const name of matches(globSync('modules/specs/*', { cwd: inMobile() }).join(), /Native(\w+)\.ts/g)) {
    const protocol = generated('WirelessPrintingSpec.h')
      .split(`@protocol Native${name}Spec`)[1]
      ?.split('@end')[0];
    const objcMethods = matches(protocol ?? '', /^(- [^;]+);/gm);
    const javaMethods = [...generated(`Native${name}Spec.java`).matchAll(/abstract \w+ (\w+)\((.*)\);/g)];
    assert(
      objcMethods.length > 0 && javaMethods.length === objcMethods.length,
      `Codegen gave no methods for ${name}`,
    );

    const glue = withoutSpace(read(`modules/ios/WP${name}Module.mm`));
    for (const method of objcMethods)
      assert(glue.includes(`${withoutSpace(method)}{`), `iOS lacks ${method}`);

    const kotlin = withoutSpace(
      read(`modules/android/app/wirelessprinting/modules/${name}Module.kt`),
    ).replaceAll(',)', ')');
    const swift = read(`modules/ios/${name}.swift`);
    for (const [, method, parameters = ''] of javaMethods) {
      const expected = parameters.replace(
        /(\w+) (\w+)/g,
        (_, type: string, label: string) => `${label}: ${KOTLIN_TYPES[type] ?? type}`,
      );
      assert(
        kotlin.includes(withoutSpace(`override fun ${method}(${expected})`)),
        `Kotlin lacks ${method}(${expected})`,
      );
      assert(swift.includes(`@objc public func ${method}(`), `Swift lacks ${name}.${method}`);
    }
  }
}
