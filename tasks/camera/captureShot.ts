import uuid from 'react-native-uuid';

import type {CapturePlan} from 'domain/exposure/plan';
import {createShot, createShotSettings, type Shot} from 'domain/shot';
import type {CameraSession} from 'services/camera';
import {CAMERA_SETTINGS_STORE} from 'storage/cameraSettings';
import type {AbortReason, CaptureControl} from 'tasks/camera/captureControl';
import {captureStack} from 'tasks/camera/captureStack';
import {
  type ExportStatus,
  exportToGallery,
  type FinishedPhoto,
  savePhoto,
  saveRawFile,
  type ShotServices,
} from 'tasks/camera/shotLibrary';
import {SECOND_MS} from 'utils/duration';
import {logWarning} from 'utils/logger';

/** Enough for the files of one shot and their copies in the gallery. */
const REQUIRED_BYTE_COUNTS = {jpeg: 20e6, jpegAndRaw: 80e6};

export interface CaptureJob {
  session: CameraSession;
  control: CaptureControl;
  plan: CapturePlan;
  timerS: number;
  includesRaw: boolean;
  metadata: Pick<Shot, 'preset' | 'kp' | 'verdict'>;
}

type RawProblem = 'rawFailed' | 'rawUnsupported';

/** `partial` is a saved stack with fewer frames than planned. */
export type CaptureStatus = ExportStatus | AbortReason | RawProblem | 'diskFull' | 'partial';

/** The caller keeps an `unsaved` photo and passes it to `retrySave`. */
export type CaptureOutcome = {status: CaptureStatus} | {status: 'unsaved'; photo: FinishedPhoto};

async function exposePhoto({clock}: ShotServices, job: CaptureJob): Promise<FinishedPhoto> {
  const {session, control, plan, timerS} = job;
  if (timerS > 0) {
    await control.waitWithCountdown(new Promise(resolve => setTimeout(resolve, timerS * SECOND_MS)), 'timer', timerS);
  }
  control.reportProgress('preparing');
  await control.waitForResult(session.applySettings(plan.sensor));
  const shot = {...createShot(uuid.v4(), clock.getTime()), ...job.metadata};
  if (plan.frameCount > 1) {
    const {source, frameCount} = await captureStack(clock, session, plan.frameCount, control);
    return {source, shot: {...shot, settings: createShotSettings({...plan, frameCount})}};
  }
  const durationS = plan.sensor.exposure?.durationS ?? 0;
  const source = await control.waitWithCountdown(session.capturePhoto(), 'exposure', durationS);
  return {source, shot: {...shot, settings: createShotSettings(plan)}};
}

/** Takes a second exposure as a DNG. Returns null on success. */
async function addRawFile(services: ShotServices, job: CaptureJob, shot: Shot): Promise<RawProblem | null> {
  const {session, control, plan} = job;
  try {
    const durationS = plan.sensor.exposure?.durationS ?? 0;
    const temporaryUri = await control.waitWithCountdown(session.captureRaw(plan.sensor), 'raw', durationS);
    if (temporaryUri === null) {
      await services.getStore(CAMERA_SETTINGS_STORE).updateValue(settings => ({...settings, isRawUnsupported: true}));
      return 'rawUnsupported';
    }
    await saveRawFile(services, shot, temporaryUri);
    return null;
  } catch (error) {
    logWarning('RAW capture failed', error);
    return 'rawFailed';
  } finally {
    control.reportProgress('saving');
  }
}

/** Returns false on failure. */
async function attemptSave(services: ShotServices, photo: FinishedPhoto): Promise<boolean> {
  try {
    await savePhoto(services, photo);
    return true;
  } catch (error) {
    logWarning('photo save failed', error);
    return false;
  }
}

/** Exposes and saves the JPEG, then the optional DNG, then copies both to the gallery. */
export async function captureShot(services: ShotServices, job: CaptureJob): Promise<CaptureOutcome> {
  if (services.shotFiles.getFreeByteCount() < REQUIRED_BYTE_COUNTS[job.includesRaw ? 'jpegAndRaw' : 'jpeg']) {
    return {status: 'diskFull'};
  }
  let photo: FinishedPhoto;
  try {
    photo = await exposePhoto(services, job);
  } catch (error) {
    logWarning('exposure ended early', error);
    return {status: job.control.abortReason ?? 'interrupted'};
  }
  job.control.reportProgress('saving');
  if (!(await attemptSave(services, photo))) {
    return {status: 'unsaved', photo};
  }
  const isPartial = photo.shot.settings?.frameCount !== job.plan.frameCount;
  const rawProblem = job.includesRaw && !isPartial ? await addRawFile(services, job, photo.shot) : null;
  const exportStatus = await exportToGallery(services, photo.shot.id);
  return {status: isPartial ? 'partial' : (rawProblem ?? exportStatus)};
}

export async function retrySave(services: ShotServices, photo: FinishedPhoto): Promise<CaptureOutcome> {
  const isSaved = await attemptSave(services, photo);
  return isSaved ? {status: await exportToGallery(services, photo.shot.id)} : {status: 'unsaved', photo};
}
