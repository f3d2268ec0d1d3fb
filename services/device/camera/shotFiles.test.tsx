import {File, Paths} from 'expo-file-system';

import {deviceShotFiles} from 'services/device/camera/shotFiles';

async function importPhoto(fileName) {
  const temporaryFile = new File(Paths.cache, 'capture.jpg');
  await temporaryFile.write('pixels');
  await deviceShotFiles.importFile(temporaryFile.uri, fileName);
}

afterEach(() => deviceShotFiles.listFileNames().forEach(fileName => deviceShotFiles.deleteFile(fileName)));

it('lists no file before the first import', () => {
  expect(deviceShotFiles.listFileNames()).toEqual([]);
});

it('moves a temporary file into the document directory', async () => {
  await importPhoto('a.jpg');

  expect(await new File(Paths.document, 'shots', 'a.jpg').text()).toBe('pixels');
  expect(new File(Paths.cache, 'capture.jpg').exists).toBe(false);
});

it('deletes only the named file', async () => {
  await importPhoto('a.jpg');
  await importPhoto('b.jpg');

  deviceShotFiles.deleteFile('a.jpg');

  expect(deviceShotFiles.listFileNames()).toEqual(['b.jpg']);
});

it('ignores the deletion of a missing file', () => {
  expect(() => deviceShotFiles.deleteFile('missing.dng')).not.toThrow();
});
