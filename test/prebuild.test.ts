import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { THEME_DEFINITIONS } from '../src/theme/themeDefinitions';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets/brand', 'modules', 'plugins'];
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_LOCALES = 'ios/Spinlight/Supporting';
const GALA_BACKGROUND = THEME_DEFINITIONS[0].colors.background;

let projectDirectory: string;
let infoPlist;
let manifest;
let application;
let mainActivity;

function runProjectCommand(command: string, ...commandArguments: string[]) {
  return execFileSync('npx', ['--no', '--', command, ...commandArguments], {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_SHARE_URL: 'https://share.example.com',
    },
  });
}

function readProjectFile(filePath: string) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function readPlist(fileName: string) {
  return plist.parse(readProjectFile(`ios/Spinlight/${fileName}`));
}

function resolveAutolinkedModule(platform: string) {
  const output = runProjectCommand('expo-modules-autolinking', 'resolve', '-p', platform, '--json');
  return JSON.parse(output).modules.find(({ packageName }) => packageName === 'external-display');
}

function listPermissions(mergeRule: 'remove' | undefined) {
  return manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function readIosNames() {
  const directories = readdirSync(path.join(projectDirectory, IOS_LOCALES));
  return Object.fromEntries(
    directories
      .filter((directory) => directory.endsWith('.lproj'))
      .map((directory) => [
        path.basename(directory, '.lproj'),
        readProjectFile(`${IOS_LOCALES}/${directory}/InfoPlist.strings`).match(
          /CFBundleDisplayName = "(.+)";/,
        )[1],
      ]),
  );
}

function readAndroidName(language: string) {
  const qualifier = `b+${language.replace('-', '+')}`;
  const strings = readProjectFile(`${ANDROID_RESOURCES}/values-${qualifier}/strings.xml`);
  return strings.match(/<string name="app_name">"(.+)"<\/string>/)[1];
}

beforeAll(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'spinlight-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runProjectCommand('expo', 'prebuild', '--no-install');

  infoPlist = readPlist('Info.plist');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  ));
  [application] = manifest.application;
  mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest });
}, 300_000);

afterAll(() => {
  rmSync(projectDirectory, { recursive: true });
});

describe('external display', () => {
  function getSceneDelegateName(role: string) {
    const [configuration] = infoPlist.UIApplicationSceneManifest.UISceneConfigurations[role];
    return configuration.UISceneDelegateClassName;
  }

  it("gives the application scene role to Expo's delegate", () => {
    expect(getSceneDelegateName('UIWindowSceneSessionRoleApplication')).toBe(
      'EXExpoAppSceneDelegate',
    );
  });

  it('gives the external scene role to the class that the Swift module exports', () => {
    const name = getSceneDelegateName('UIWindowSceneSessionRoleExternalDisplayNonInteractive');
    const source = readProjectFile(
      'modules/external-display/ios/ExternalDisplaySceneDelegate.swift',
    );
    expect(source).toContain(`@objc(${name})`);
  });

  it('writes the same scene manifest over an existing iOS project', () => {
    runProjectCommand('expo', 'prebuild', '--no-install', '--no-clean', '--platform', 'ios');
    expect(readPlist('Info.plist').UIApplicationSceneManifest).toEqual(
      infoPlist.UIApplicationSceneManifest,
    );
  });

  it.each(['density', 'touchscreen', 'navigation', 'colorMode', 'orientation', 'screenSize'])(
    'keeps the Android activity when %s changes',
    (configChange) => {
      expect(mainActivity.$['android:configChanges'].split('|')).toContain(configChange);
    },
  );

  it('autolinks the Swift module', () => {
    expect(resolveAutolinkedModule('apple')).toMatchObject({
      pods: [{ podName: 'ExternalDisplay' }],
      modules: [{ class: 'ExternalDisplayModule' }],
    });
  });

  it('autolinks the Kotlin module', () => {
    expect(resolveAutolinkedModule('android').projects).toMatchObject([
      { modules: [{ classifier: 'app.spinlight.externaldisplay.ExternalDisplayModule' }] },
    ]);
  });
});

describe('home-screen name', () => {
  it('is localized on iOS', () => {
    expect(readIosNames()).toMatchObject({
      en: 'Spinlight',
      de: 'Glücksrad',
      'zh-Hant': '幸運轉盤',
    });
  });

  it('is the same on Android in every language', () => {
    const iosNames = readIosNames();
    expect(Object.keys(iosNames).map(readAndroidName)).toEqual(Object.values(iosNames));
  });

  it('has at least 10 distinct translations', () => {
    expect(new Set(Object.values(readIosNames())).size).toBeGreaterThanOrEqual(10);
  });

  it('has at most 12 characters in every language', () => {
    expect(Object.values(readIosNames()).filter((name) => name.length > 12)).toEqual([]);
  });
});

describe('permissions', () => {
  it('declares only the camera and photo purposes on iOS', () => {
    const purposes = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: 'Spinlight uses the camera to scan the QR code of a shared wheel.',
      NSPhotoLibraryUsageDescription:
        'Spinlight reads the QR code of a shared wheel from a photo you choose.',
    });
  });

  it('declares no background mode on iOS', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('requests only the permissions in use on Android', () => {
    expect(listPermissions(undefined)).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  it('removes the unused permissions that Android libraries declare', () => {
    expect(listPermissions('remove')).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('declares no background service on Android', () => {
    expect(application.service).toBeUndefined();
  });

  it('installs on Android devices without a camera', () => {
    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });
});

describe('Android storage', () => {
  it('turns cloud backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('raises the AsyncStorage limit to 256 MB', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=256$/m,
    );
  });
});

describe('links', () => {
  it('associates the share host on iOS', () => {
    expect(readPlist('Spinlight.entitlements')['com.apple.developer.associated-domains']).toEqual([
      'applinks:share.example.com',
    ]);
  });

  it('verifies only /w/ of the share host on Android', () => {
    const verifiedData = mainActivity['intent-filter']
      .filter((filter) => filter.$?.['android:autoVerify'] === 'true')
      .flatMap((filter) => filter.data.map(({ $ }) => $));
    expect(verifiedData).toEqual([
      {
        'android:scheme': 'https',
        'android:host': 'share.example.com',
        'android:pathPrefix': '/w/',
      },
    ]);
  });

  it('registers the spinlight scheme on iOS', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('spinlight');
  });

  it('registers the spinlight scheme on Android', () => {
    expect(AndroidConfig.Scheme.hasScheme('spinlight', { manifest })).toBe(true);
  });
});

describe('window', () => {
  it.each(['splashscreen_background', 'activityBackground'])(
    "sets Android's %s to the Gala background",
    (colorName) => {
      expect(readProjectFile(`${ANDROID_RESOURCES}/values/colors.xml`)).toContain(
        `<color name="${colorName}">${GALA_BACKGROUND}</color>`,
      );
    },
  );

  it('sets the iOS root view to the Gala background', () => {
    const argbColor = Number.parseInt(GALA_BACKGROUND.replace('#', 'FF'), 16);
    expect(infoPlist.RCTRootViewBackgroundColor).toBe(argbColor);
  });

  it('gives the Android icon a monochrome layer', () => {
    expect(readProjectFile(`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain(
      '<monochrome',
    );
  });

  it('does not mirror the layout on Android', () => {
    expect(application.$['android:supportsRtl']).toBe('false');
  });

  it('turns predictive back off on Android', () => {
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });
});
