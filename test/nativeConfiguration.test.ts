import { existsSync, readFileSync } from 'node:fs';
import { fonts } from '../src/ui/tokens';

const readText = path => readFileSync(path, 'utf8');

const infoPlist = readText('ios/Crosslace/Info.plist');
const xcodeProject = readText('ios/Crosslace.xcodeproj/project.pbxproj');
const manifest = readText('android/app/src/main/AndroidManifest.xml');
const appGradle = readText('android/app/build.gradle');

describe('iOS', () => {
  it.each(Object.values(fonts))('bundles and registers the font %s', font => {
    expect(existsSync(`assets/fonts/${font}.ttf`)).toBe(true);
    expect(xcodeProject).toContain(`/* ${font}.ttf in Resources */,`);
    expect(infoPlist).toContain(`<string>${font}.ttf</string>`);
  });

  it('registers the icon font', () => {
    expect(infoPlist).toContain('<string>MaterialDesignIcons.ttf</string>');
  });

  it('has usage strings for the camera and photos only', () => {
    const usageKeys = [...infoPlist.matchAll(/NS(\w+)UsageDescription<\/key>\s*<string>\w/g)].map(
      match => match[1],
    );
    expect(usageKeys).toEqual(['Camera', 'PhotoLibrary']);
  });

  it('compiles the camera permission handler', () => {
    expect(readText('ios/Podfile')).toContain("setup_permissions(['Camera'])");
  });

  it('targets the iOS version that the barcode scanner needs', () => {
    const podspec = readText(
      'node_modules/react-native-vision-camera-barcode-scanner/VisionCameraBarcodeScanner.podspec',
    );
    const [, minimumVersion] = podspec.match(/:ios => ([\d.]+)/);
    expect(new Set(xcodeProject.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g))).toEqual(
      new Set([minimumVersion]),
    );
    expect(readText('ios/Podfile')).toContain(`platform :ios, '${minimumVersion}'`);
  });

  it.each([
    'com.apple.developer.applesignin',
    'applinks:$(API_HOST)',
    'webcredentials:$(API_HOST)',
  ])('has the entitlement %s', entitlement => {
    const [, entitlementsPath] = xcodeProject.match(/CODE_SIGN_ENTITLEMENTS = (.+);/);
    expect(readText(`ios/${entitlementsPath}`)).toContain(entitlement);
  });

  it('has an app icon without transparency, as the App Store requires', () => {
    const COLOUR_TYPE_OFFSET = 25;
    const RGB_COLOUR_TYPE = 2;
    expect(
      readFileSync('ios/Crosslace/Images.xcassets/AppIcon.appiconset/AppIcon.png')[
        COLOUR_TYPE_OFFSET
      ],
    ).toBe(RGB_COLOUR_TYPE);
  });

  it('opens crosslace:// links', () => {
    expect(infoPlist).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>crosslace</);
  });
});

describe('Android', () => {
  it('requests only the internet and the camera', () => {
    const permissions = [...manifest.matchAll(/android\.permission\.(\w+)" \/>/g)].map(
      match => match[1],
    );
    expect(permissions).toEqual(['INTERNET', 'CAMERA']);
  });

  it('bundles the fonts', () => {
    expect(appGradle).toContain('main.assets.srcDirs += "../../assets"');
  });

  it('does not sign a release with the debug key', () => {
    expect(appGradle).toMatch(/release \{\s*signingConfig signingConfigs\.release/);
  });

  it('opens crosslace:// and verified https links', () => {
    expect(manifest).toContain('<data android:scheme="crosslace" />');
    expect(manifest).toMatch(
      /autoVerify="true"[^]*android:host="\$\{apiHost\}" android:pathPrefix="\/app\/"/,
    );
  });
});
