import { useIsFocused } from '@react-navigation/native';

import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useGameScan } from '@/hooks/useGameScan';
import { useServices } from '@/hooks/useServices';

import { CameraAccessState } from './CameraAccessState';
import { ReceiveDialog } from './ReceiveDialog';
import { RejectionNotice } from './RejectionNotice';
import { ScanProgress } from './ScanProgress';
import { Viewfinder } from './Viewfinder';

export function ReceiveTab({ onEnterGame }: { onEnterGame(): void }) {
  const { ScannerView } = useServices().scanner;
  const { status, ...cameraActions } = useCameraAccess();
  const { receivedFrames, rejectionReason, snapshot, handleScan, restartScan } = useGameScan();
  const isFocused = useIsFocused();

  if (snapshot) {
    return (
      <>
        <Viewfinder />
        <ReceiveDialog snapshot={snapshot} onEnterGame={onEnterGame} onCancel={restartScan} />
      </>
    );
  }
  if (status === 'checking') return <Viewfinder />;
  if (status !== 'granted') return <CameraAccessState status={status} {...cameraActions} />;

  return (
    <>
      <Viewfinder notice={rejectionReason && <RejectionNotice reason={rejectionReason} />}>
        {isFocused && <ScannerView onScan={handleScan} onError={cameraActions.reportCameraError} />}
      </Viewfinder>
      <ScanProgress receivedFrames={receivedFrames} />
    </>
  );
}
