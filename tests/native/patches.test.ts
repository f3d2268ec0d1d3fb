import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

import {findSyntaxErrors} from 'tests/native/findSyntaxErrors';

const CAMERA_PACKAGE = 'react-native-vision-camera';
const GALLERY_PACKAGE = '@react-native-camera-roll/camera-roll';

/** The file exists only while package.json pins the patched version exactly. */
function getPatchPath(packageName) {
  const version = JSON.parse(readFileSync('package.json', 'utf8')).dependencies[packageName];
  return `patches/${packageName.replace('/', '+')}+${version}.patch`;
}

function listPatchedPaths(packageName) {
  return [...readFileSync(getPatchPath(packageName), 'utf8').matchAll(/^\+\+\+ b\/(\S+)/gm)].map(match => match[1]);
}

it.each([CAMERA_PACKAGE, GALLERY_PACKAGE])('has applied the patch of %s', packageName => {
  // A patch can be reversed only where all of it is applied.
  const result = spawnSync('git', ['apply', '--reverse', '--check', getPatchPath(packageName)], {encoding: 'utf8'});

  expect(result).toMatchObject({status: 0, stderr: ''});
});

it.each(listPatchedPaths(CAMERA_PACKAGE))('parses %s', path => {
  expect(findSyntaxErrors('kotlin', readFileSync(path, 'utf8'))).toEqual([]);
});
