import { useEffect, useRef, useState } from 'react';

import type { GameSnapshot } from '@/game/schema';
import { FrameAssembler, type RejectionReason } from '@/transfer/FrameAssembler';

import { useServices } from './useServices';

/** A rejection is shown until no rejected code has been in view for this long. */
export const REJECTION_TIMEOUT_MS = 3_000;

/** Turns scanned text into progress, a rejection or a complete `snapshot`. */
export function useGameScan() {
  const { playHaptic } = useServices();
  const [assembler, setAssembler] = useState(() => new FrameAssembler());
  const [receivedFrames, setReceivedFrames] = useState<boolean[] | null>(null);
  const [rejectionReason, setRejectionReason] = useState<RejectionReason | null>(null);
  const [snapshot, setSnapshot] = useState<GameSnapshot | null>(null);
  const rejectionTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isRejecting = rejectionReason !== null;

  useEffect(() => () => clearTimeout(rejectionTimer.current), []);

  useEffect(() => {
    if (isRejecting) playHaptic('warning');
  }, [isRejecting, playHaptic]);

  useEffect(() => {
    if (snapshot) playHaptic('success');
  }, [snapshot, playHaptic]);

  function showRejection(reason: RejectionReason) {
    // An unrelated code in view does not end the transfer in progress.
    if (reason !== 'invalidFrame') setReceivedFrames(null);
    setRejectionReason(reason);
    clearTimeout(rejectionTimer.current);
    rejectionTimer.current = setTimeout(() => setRejectionReason(null), REJECTION_TIMEOUT_MS);
  }

  function handleScan(text: string) {
    const result = assembler.addFrame(text);
    switch (result.kind) {
      case 'partial':
        return setReceivedFrames(result.receivedFrames);
      case 'rejected':
        return showRejection(result.reason);
      case 'complete':
        // Scans that were queued before the camera stopped do not replace the first game.
        return setSnapshot((previousSnapshot) => previousSnapshot ?? result.snapshot);
    }
  }

  function restartScan() {
    setAssembler(new FrameAssembler());
    setReceivedFrames(null);
    setRejectionReason(null);
    setSnapshot(null);
  }

  return { receivedFrames, rejectionReason, snapshot, handleScan, restartScan };
}
