import type {CapturePlan} from 'domain/exposure/plan';
import type {PresetName} from 'domain/exposure/request';
import type {Verdict} from 'domain/verdict';

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

const PHOTO_FILE_PATTERN = /^aurora_(\d{1,14})_([\w-]+)\.jpg$/;

type FileExtension = 'jpg' | 'thumbnail.jpg' | 'dng';

/** A null value is one that the camera chose itself. */
interface ShotSettings {
  /** The total of all frames. */
  exposureS: number | null;
  frameCount: number;
  iso: number | null;
  whiteBalanceK: number | null;
}

/** Holds file names, not paths: the app's directory can move during an update. */
export interface Shot {
  id: string;
  takenAt: number;
  fileName: string;
  thumbnailFileName: string | null;
  rawFileName: string | null;
  /** The URI of the gallery's copy, by file name. */
  galleryUris: Record<string, string>;
  /** Null for a shot that was recovered from its file alone. */
  settings: ShotSettings | null;
  preset: PresetName | null;
  kp: number | null;
  verdict: Verdict | null;
  title: string;
  note: string;
}

export function createFileName({id, takenAt}: Pick<Shot, 'id' | 'takenAt'>, extension: FileExtension): string {
  return `aurora_${takenAt}_${id}.${extension}`;
}

export function createShot(id: string, takenAt: number): Shot {
  return {
    id,
    takenAt,
    fileName: createFileName({id, takenAt}, 'jpg'),
    thumbnailFileName: null,
    rawFileName: null,
    galleryUris: {},
    settings: null,
    preset: null,
    kp: null,
    verdict: null,
    title: '',
    note: '',
  };
}

export function createShotSettings({sensor: {exposure, whiteBalanceK}, frameCount}: CapturePlan): ShotSettings {
  return {
    exposureS: exposure && exposure.durationS * frameCount,
    frameCount,
    iso: exposure?.iso ?? null,
    whiteBalanceK,
  };
}

/** Returns a shot for each photo in `fileNames` that `shots` does not list. */
export function findUnlistedShots(shots: Shot[], fileNames: string[]): Shot[] {
  const listedFileNames = new Set(shots.map(shot => shot.fileName));

  function findFile(shot: Shot, extension: FileExtension): string | null {
    const fileName = createFileName(shot, extension);
    return fileNames.includes(fileName) ? fileName : null;
  }

  return fileNames
    .filter(fileName => !listedFileNames.has(fileName))
    .map(fileName => PHOTO_FILE_PATTERN.exec(fileName))
    .filter(match => match !== null)
    .map(([, takenAt, id]) => createShot(id, Number(takenAt)))
    .map(shot => ({...shot, thumbnailFileName: findFile(shot, 'thumbnail.jpg'), rawFileName: findFile(shot, 'dng')}));
}

/** Returns the names of the JPEG and DNG files of `shot` that have no copy in the gallery. */
export function listUnexportedFiles({fileName, rawFileName, galleryUris}: Shot): string[] {
  return [fileName, rawFileName].filter(name => name !== null).filter(name => !(name in galleryUris));
}
