import { execFileSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { LOCALES } from '@/i18n/locales';
import { UI_LANGUAGES } from '@contracts/languages';

import { openGeneratedProject } from './generated-project';
import { OFFLINE_ENVIRONMENT } from '../../dev/scripts/offline-environment';
import { prebuildProjectCopy, runPrebuild } from '../../scripts/prebuild-copy';

const PREBUILD_TIMEOUT_MS = 180_000;
const CARPLAY_ENTITLEMENT = 'com.apple.developer.carplay-voice-based-conversation';

const directory = await prebuildProjectCopy({ ...OFFLINE_ENVIRONMENT, CARPLAY_ENABLED: 'true' });
const project = openGeneratedProject(directory);
// Read now, because the last suite generates the project again.
const carPlayBuild = {
  infoPlist: project.readInfoPlist(),
  entitlements: project.readEntitlements(),
};

afterAll(() => rm(directory, { recursive: true }));

function listSceneDelegates(infoPlist) {
  return Object.values(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).map(
    ([scene]) => scene.UISceneDelegateClassName,
  );
}

/** Returns the locale keys in Swift string literals, and those of `CompanionError`. */
function listSwiftStringKeys() {
  const sourceCode = [
    ...project.listSwiftFiles('targets'),
    ...project.listSwiftFiles('modules/companion/ios/CarPlay'),
  ]
    .map(project.readText)
    .join('\n');
  const errorCodes = sourceCode.match(/(?<=case \w+ = ")\w+/g);
  return [
    ...sourceCode.match(/(?<=")(common|chat|voice)\.[\w.]+(?=")/g),
    ...errorCodes.map((code) => `voice.errors.${code}`),
  ];
}

describe('watch', () => {
  it('is embedded in the phone app', () => {
    expect(project.readTarget('Tabayyun').embeddedProducts).toEqual(['TabayyunWatch.app']);
  });

  it('names the phone app as its companion', () => {
    expect(project.readTarget('TabayyunWatch').buildSettings).toMatchObject({
      SDKROOT: 'watchos',
      PRODUCT_BUNDLE_IDENTIFIER: 'app.tabayyun.chat.watchkitapp',
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'app.tabayyun.chat',
    });
  });

  it('embeds the complication', () => {
    expect(project.readTarget('TabayyunWatch').embeddedProducts).toEqual([
      'TabayyunComplication.appex',
    ]);
  });

  it('declares the complication as a WidgetKit extension', () => {
    expect(project.readTarget('TabayyunComplication').infoPlist.NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  it('compiles every source of the shared package', () => {
    const listNames = (subdirectory: string) =>
      project.listSwiftFiles(subdirectory).map((filePath) => path.basename(filePath));

    expect(listNames('targets/watch')).toEqual(
      expect.arrayContaining(listNames('modules/companion/ios/CompanionKit/Sources')),
    );
  });

  it('is served by a module that starts with the phone app', () => {
    const output = execFileSync(
      'node_modules/.bin/expo-modules-autolinking',
      ['resolve', '--platform', 'apple', '--json'],
      { cwd: directory, encoding: 'utf8' },
    );

    expect(JSON.parse(output).modules).toContainEqual(
      expect.objectContaining({ appDelegateSubscribers: ['CompanionAppDelegateSubscriber'] }),
    );
  });
});

it.each(['targets/watch', 'targets/watch-widget', 'modules/companion/ios'])(
  'gives %s every string that Swift uses, in ten languages',
  (subdirectory) => {
    const catalog = JSON.parse(
      project.readText(`${subdirectory}/Generated/companion-strings.json`),
    );

    const missingKeys = listSwiftStringKeys().filter((key) =>
      UI_LANGUAGES.some((language) => !catalog[language][key]),
    );

    expect(missingKeys).toEqual([]);
  },
);

describe('iOS', () => {
  it('declares four permissions, with our texts', () => {
    const { camera, microphone, photos, speechRecognition } = LOCALES.en.permissions;

    const entries = Object.entries(project.readInfoPlist()).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: camera,
      NSMicrophoneUsageDescription: microphone,
      NSPhotoLibraryUsageDescription: photos,
      NSSpeechRecognitionUsageDescription: speechRecognition,
    });
  });

  it.each(UI_LANGUAGES)('translates the microphone prompt into %s', (language) => {
    expect(
      project.readText(`ios/Tabayyun/Supporting/${language}.lproj/InfoPlist.strings`),
    ).toContain(LOCALES[language].permissions.microphone);
  });

  it('disables the URL cache at launch', () => {
    expect(project.readText('ios/Tabayyun/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^{]*\{\s+URLCache\.shared = /,
    );
  });

  it('declares no background mode', () => {
    expect(project.readInfoPlist().UIBackgroundModes).toBeUndefined();
  });
});

describe('Android', () => {
  it('requests only the permissions in use', async () => {
    const manifest = await project.readAndroidManifest();

    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(permissions).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      // expo-image-picker needs it for the camera before Android 10.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('declares no foreground service', async () => {
    const { application } = await project.readAndroidManifest();

    expect(application[0].service).toBeUndefined();
  });

  it('turns backups off', async () => {
    const { application } = await project.readAndroidManifest();

    expect(application[0].$['android:allowBackup']).toBe('false');
  });

  it('raises the size limit of AsyncStorage', () => {
    expect(project.readText('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=512',
    );
  });
});

it('patches the drawer to follow the reduced-motion setting', () => {
  const source = project.readText(
    'node_modules/react-native-drawer-layout/lib/module/views/Drawer.native.js',
  );

  expect(source).toContain('reduceMotion: ReduceMotion.System');
});

describe('the patch of @react-native-voice/voice', () => {
  const readPackageFile = (filePath: string) =>
    project.readText(`node_modules/@react-native-voice/voice/${filePath}`);

  it('removes what current Gradle cannot resolve', () => {
    expect(readPackageFile('android/build.gradle')).not.toMatch(/jcenter|com\.android\.support/);
  });

  it.each([
    ['android/build.gradle', 'namespace "com.wenkesj.voice"'],
    ['android/src/main/AndroidManifest.xml', 'android.speech.RecognitionService'],
    ['android/src/main/java/com/wenkesj/voice/VoiceModule.java', 'return "Voice";'],
    ['ios/Voice/Voice.m', 'language_not_supported'],
  ])('is applied to %s', (filePath, expectedText) => {
    expect(readPackageFile(filePath)).toContain(expectedText);
  });
});

describe('with CARPLAY_ENABLED', () => {
  it('declares the CarPlay scene beside the window scene', () => {
    expect(listSceneDelegates(carPlayBuild.infoPlist)).toEqual([
      'EXExpoAppSceneDelegate',
      'CarPlaySceneDelegate',
    ]);
  });

  it('requests the entitlement', () => {
    expect(carPlayBuild.entitlements).toContain(CARPLAY_ENTITLEMENT);
  });
});

describe('after another prebuild without CARPLAY_ENABLED', () => {
  beforeAll(
    () => runPrebuild(directory, { ...OFFLINE_ENVIRONMENT, CARPLAY_ENABLED: '' }),
    PREBUILD_TIMEOUT_MS,
  );

  it('declares only the window scene', () => {
    expect(listSceneDelegates(project.readInfoPlist())).toEqual(['EXExpoAppSceneDelegate']);
  });

  it('does not request the entitlement', () => {
    expect(project.readEntitlements()).not.toContain(CARPLAY_ENTITLEMENT);
  });
});
