import type {DevState} from 'dev/devState';
import type {FileStorage} from 'dev/fakes/camera/profile';
import type {ShotFiles} from 'services/camera';

const FREE_BYTE_COUNT = 8e9;
/** Fails to decode, like the URI of a file that does not exist. */
const MISSING_FILE_URI = 'data:,';

/** Holds each file as a data URI. */
export class FakeShotFiles implements ShotFiles {
  private files: Map<string, string>;

  constructor(
    private readonly devState: DevState,
    private readonly fileStorage: FileStorage | null,
  ) {
    this.files = new Map(fileStorage?.readFiles());
  }

  getFreeByteCount(): number {
    return this.devState.settings.disk === 'full' ? 0 : FREE_BYTE_COUNT;
  }

  listFileNames(): string[] {
    return [...this.files.keys()];
  }

  getUri(fileName: string): string {
    return this.files.get(fileName) ?? MISSING_FILE_URI;
  }

  importFile(temporaryUri: string, fileName: string): Promise<void> {
    if (this.getFreeByteCount() === 0) {
      return Promise.reject(new Error('ENOSPC: no space left on device'));
    }
    this.replaceFiles([...this.files, [fileName, temporaryUri]]);
    return Promise.resolve();
  }

  deleteFile(fileName: string): void {
    this.replaceFiles([...this.files].filter(([name]) => name !== fileName));
  }

  private replaceFiles(files: [string, string][]): void {
    this.fileStorage?.writeFiles(files);
    this.files = new Map(files);
  }
}
