import type {Coordinates} from 'domain/sphere';
import type {Permission} from 'services/permission';

export interface LocationService {
  foregroundPermission: Permission;
  backgroundPermission: Permission;
  /** Resolves to null when no position can be determined. */
  getCurrentPosition(): Promise<Coordinates | null>;
  /** Starts no positioning hardware, so a background task can call it. */
  getLastKnownPosition(): Promise<Coordinates | null>;
}
