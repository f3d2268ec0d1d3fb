import {type ReactNode, useState} from 'react';

import {CameraMessage} from 'components/camera/CameraMessage';
import {CameraToolbar} from 'components/camera/CameraToolbar';
import {CaptureOutcomeView} from 'components/camera/CaptureOutcomeView';
import {CaptureProgressView} from 'components/camera/CaptureProgressView';
import {ControlAccessory} from 'components/camera/ControlAccessory';
import {CONTROLS_MIN_HEIGHT, ExposureControls, ExposureControlsSkeleton} from 'components/camera/ExposureControls';
import {LatestShotButton} from 'components/camera/LatestShotButton';
import {PlanSummary} from 'components/camera/PlanSummary';
import {ShutterButton} from 'components/camera/ShutterButton';
import {Viewfinder} from 'components/camera/Viewfinder';
import {Column, Row} from 'components/core';
import {type ControlName, findPreset} from 'domain/exposure/request';
import {useCameraSession} from 'hooks/camera/useCameraSession';
import {useCapture} from 'hooks/camera/useCapture';
import {useCaptureOptions} from 'hooks/camera/useCaptureOptions';
import {useExposure} from 'hooks/camera/useExposure';
import {useConditions} from 'hooks/useConditions';

export function CameraView(): ReactNode {
  const {liveKp, visibility} = useConditions().conditions;
  const camera = useCameraSession();
  const capture = useCapture(camera);
  const exposure = useExposure(camera, capture.progress !== null);
  const options = useCaptureOptions(camera.capabilities);
  const [control, setControl] = useState<ControlName>('exposureS');
  const {session, capabilities} = camera;
  const {plan} = exposure;
  const setup = plan && capabilities && {...exposure, plan, capabilities, control};

  function handleCapture(): void {
    if (plan !== null) {
      const metadata = {preset: findPreset(exposure.request), kp: liveKp?.value ?? null, verdict: visibility.verdict};
      void capture.startCapture({plan, metadata, timerS: options.timerS, includesRaw: options.rawState === 'on'});
    }
  }

  if (camera.problem === 'missing') {
    return (
      <CameraMessage
        icon="camera-outline"
        title="No camera found"
        message="This device has no back camera. Everything else in Aurora Alert still works."
      />
    );
  }
  if (camera.problem === 'failed' && capture.outcome?.status !== 'unsaved') {
    return (
      <CameraMessage
        icon="camera-outline"
        title="The camera stopped"
        message="Another app may be using it, or the phone may be too hot or too cold."
        action={{label: 'Try again', onPress: camera.restartSession}}
      />
    );
  }
  return (
    <Column flex={1} background="background">
      <Viewfinder isRunning={session !== null}>
        {capture.progress === null && (
          <>
            {setup && <CameraToolbar options={options} />}
            <Column flex={1} justify="flex-end" gap={4}>
              <CaptureOutcomeView capture={capture} />
              {setup && session && <ControlAccessory setup={setup} session={session} />}
            </Column>
          </>
        )}
      </Viewfinder>
      <Column justify="center" style={{minHeight: CONTROLS_MIN_HEIGHT}}>
        {capture.progress && <CaptureProgressView progress={capture.progress} />}
        {!capture.progress && setup && <ExposureControls setup={setup} onSelectControl={setControl} />}
        {!setup && <ExposureControlsSkeleton />}
      </Column>
      <Row style={{paddingTop: 4, paddingBottom: 12}}>
        <Column flex={1} align="center">
          <LatestShotButton isDisabled={capture.progress !== null} />
        </Column>
        <ShutterButton
          progress={capture.progress}
          isDisabled={session === null}
          onCapture={handleCapture}
          onCancel={capture.cancelCapture}
        />
        <Column flex={1} align="center">
          {setup && <PlanSummary plan={setup.plan} capabilities={setup.capabilities} />}
        </Column>
      </Row>
    </Column>
  );
}
