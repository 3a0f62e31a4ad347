import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import type { CameraPreviewProps } from './camera';

declare global {
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

// expo-camera requests no resolution in a browser and gets 640 × 480, below the minimum photo size.
const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: 4096, height: 4096 };
const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

function captureFrame(video: HTMLVideoElement): string {
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg', 1);
}

export function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const trackPromise = navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS }).then(
      (stream) => {
        const [videoTrack] = stream.getVideoTracks();
        if (videoRef.current) videoRef.current.srcObject = stream;
        setTrack(videoTrack);
        return videoTrack;
      },
      () => setHasFailed(true),
    );
    return () => void trackPromise.then((videoTrack) => videoTrack?.stop());
  }, []);

  useEffect(() => {
    if (hasFailed) onError();
  }, [hasFailed, onError]);

  useEffect(() => {
    if (track && 'torch' in track.getCapabilities()) {
      void track.applyConstraints({ advanced: [{ torch: isTorchOn }] });
    }
  }, [track, isTorchOn]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!videoRef.current) throw new Error('The video element is not mounted.');
      return captureFrame(videoRef.current);
    },
  }));

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={VIDEO_STYLE}
    />
  );
}
