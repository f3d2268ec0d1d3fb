/** Readers for the projects that `expo prebuild` generates. */
import {readFileSync} from 'node:fs';

import plist from '@expo/plist';
import {AndroidConfig} from 'expo/config-plugins';

export function readPlist(path) {
  return plist.parse(readFileSync(path, 'utf8'));
}

export async function readAndroidManifest() {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync('android/app/src/main/AndroidManifest.xml')).manifest;
}
