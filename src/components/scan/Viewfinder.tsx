import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useScanner } from '@/hooks/useScanner';
import { useTargetFrame } from '@/hooks/useTargetFrame';
import { useServices } from '@/services/ServicesContext';
import type { CameraStatus } from '@/services/types';

import { ScreenFrame } from '../ScreenFrame';
import { ToastStack } from '../ToastStack';

import { ResultCard } from './ResultCard';
import { ScanTopBar } from './ScanTopBar';
import { TargetFrame } from './TargetFrame';

interface ViewfinderProps {
  status: CameraStatus;
  onStatusChange(status: CameraStatus): void;
}

/** The Scan screen with a working camera. The camera runs only while the shopper can see it. */
export function Viewfinder({ status, onStatusChange }: ViewfinderProps) {
  const { camera, device } = useServices();
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const scanner = useScanner(isActive);
  const { viewSize, targetFrame } = useTargetFrame();
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => (isActive ? device.keepScreenAwake() : undefined), [device, isActive]);

  return (
    <ScreenFrame>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <camera.Preview
          isActive={isActive}
          isTorchOn={isTorchOn}
          viewSize={viewSize}
          targetFrame={targetFrame}
          onStatusChange={onStatusChange}
          onTextFrame={scanner.onTextFrame}
        />
      </View>
      <TargetFrame
        frame={targetFrame}
        viewSize={viewSize}
        hasCandidate={scanner.candidate !== null}
      />
      <ScanTopBar
        hasTorch={status.type === 'running' && status.hasTorch}
        isTorchOn={isTorchOn}
        onTorchChange={setIsTorchOn}
      />
      <View style={styles.cameraArea}>
        <ToastStack />
      </View>
      <ResultCard scanner={scanner} isStarting={status.type === 'starting'} />
    </ScreenFrame>
  );
}

// Taps pass through to the preview, which focuses on them.
const styles = StyleSheet.create({ cameraArea: { flex: 1, pointerEvents: 'box-none' } });
