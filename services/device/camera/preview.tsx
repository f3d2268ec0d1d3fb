import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {type CameraPreviewOutput, NativePreviewView, VisionCamera} from 'react-native-vision-camera';

let previewOutput: CameraPreviewOutput | undefined;

/** Returns the output that links the native session to the preview view. A background launch never creates it. */
export function getPreviewOutput(): CameraPreviewOutput {
  previewOutput ??= VisionCamera.createPreviewOutput();
  return previewOutput;
}

export function DeviceCameraPreview(): ReactNode {
  return <NativePreviewView previewOutput={getPreviewOutput()} resizeMode="cover" style={StyleSheet.absoluteFill} />;
}
