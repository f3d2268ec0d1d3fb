import {existsSync, readFileSync} from 'node:fs';

import {findSyntaxErrors} from 'tests/native/findSyntaxErrors';
import {readAndroidManifest, readPlist} from 'tests/native/nativeProject';

async function listPermissions(isRemoved) {
  const permissions = (await readAndroidManifest())['uses-permission'].map(permission => permission.$);
  return permissions
    .filter(permission => (permission['tools:node'] === 'remove') === isRemoved)
    .map(permission => permission['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('Android', () => {
  it('declares only the permissions that the app uses', async () => {
    expect(await listPermissions(false)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the permissions that libraries add', async () => {
    expect(await listPermissions(true)).toEqual(
      expect.arrayContaining(['ACTIVITY_RECOGNITION', 'SYSTEM_ALERT_WINDOW']),
    );
  });

  it('disables backup', async () => {
    expect((await readAndroidManifest()).application[0].$['android:allowBackup']).toBe('false');
  });

  it('has a notification icon', () => {
    expect(existsSync('android/app/src/main/res/drawable-xxxhdpi/notification_icon.png')).toBe(true);
  });
});

describe('iOS', () => {
  const infoPlist = readPlist('ios/AuroraAlert/Info.plist');
  const appDelegate = readFileSync('ios/AuroraAlert/AppDelegate.swift', 'utf8');

  it.each([
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('gives its own reason in %s', key => {
    expect(infoPlist[key]).toMatch(/^Aurora Alert /);
  });

  it('asks for no motion data', () => {
    expect(infoPlist.NSMotionUsageDescription).toBeUndefined();
  });

  it('runs in the background for tasks and not for location', () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['fetch', 'processing']);
  });

  it('has the time-sensitive and App Group entitlements, and none for remote push', () => {
    expect({...readPlist('ios/AuroraAlert/AuroraAlert.entitlements')}).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': ['group.app.auroraalert'],
    });
  });

  it('starts React Native on a background launch', () => {
    expect(appDelegate).toContain('factory.rootViewFactory.initializeReactHost(');
  });

  it('has an app delegate that parses', () => {
    expect(findSyntaxErrors('swift', appDelegate)).toEqual([]);
  });
});
