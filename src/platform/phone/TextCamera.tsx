import { CameraView } from 'expo-camera';
import { recognizeText } from 'expo-mlkit-ocr';
import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { TextCameraProps } from '@/providers/device-views';

import { deletePhotoFiles } from './photo-camera';

export function TextCamera({ torch, onReady, onFailure }: TextCameraProps) {
  const camera = useRef<CameraView>(null);

  async function readText() {
    if (!camera.current) throw new Error('The camera has closed.');
    try {
      const { uri } = await camera.current.takePictureAsync({ quality: 0.9 });
      const { blocks } = await recognizeText(uri);
      return blocks.flatMap(({ lines }) => lines.map(({ text }) => text));
    } finally {
      deletePhotoFiles();
    }
  }

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      // At iOS's default size, each of a row's 44 characters would be under 20 pixels wide.
      pictureSize={Platform.select({ ios: '3840x2160' })}
      enableTorch={torch}
      onCameraReady={() => onReady(readText)}
      onMountError={onFailure}
    />
  );
}
