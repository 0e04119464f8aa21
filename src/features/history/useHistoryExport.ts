import { setStringAsync } from 'expo-clipboard';
import { useEffect, useRef, useState } from 'react';

import { useConfirm, useToast } from '../../components';
import { useActions } from '../../data';
import { createCsvFile } from '../../domain/historyCsv';
import { areOddsProtected } from '../../domain/lock';
import { formatCount } from '../../domain/text';
import { useServices } from '../../services/Services';
import type { ShareAnchor } from '../../services/ShareSheetService';
import { useRunAction } from '../errors';
import { buildHistoryCsv, type HistoryCsv } from './buildHistoryCsv';
import { useRequestGrants } from './useRequestGrants';

type ExportStep =
  | { name: 'choice' }
  | { name: 'progress'; drawCount: number }
  | { name: 'copyFailed'; csv: HistoryCsv };

interface HistoryExport {
  isOpen: boolean;
  step: ExportStep;
  openSheet(): void;
  /** Also cancels a running export. */
  closeSheet(): void;
  copyText(): void;
  shareFile(): void;
}

const CHOICE_STEP: ExportStep = { name: 'choice' };

export function useHistoryExport(
  wheelId: string | null,
  measureAnchor: () => Promise<ShareAnchor | undefined>,
): HistoryExport {
  const actions = useActions();
  const { shareSheet } = useServices();
  const runAction = useRunAction();
  const requestGrants = useRequestGrants();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [step, setStep] = useState<ExportStep>(CHOICE_STEP);
  /** Set while an export runs. */
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function closeSheet(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setIsOpen(false);
  }

  /** Resolves to null if the user cancels, withholds a PIN or declines an incomplete export. */
  async function prepareCsv(signal: AbortSignal): Promise<HistoryCsv | null> {
    const wheels = await actions.findWheelsWithDraws(wheelId);
    const grants = await requestGrants(wheels.filter(areOddsProtected), 'Export history');
    if (!grants || signal.aborted) return null;
    const showProgress = (drawCount: number): void => setStep({ name: 'progress', drawCount });
    showProgress(0);
    const csv = await buildHistoryCsv(actions, wheelId, {
      grants,
      signal,
      onProgress: showProgress,
    });
    if (csv.unreadablePageCount === 0) return csv;
    const isConfirmed = await confirm({
      title: 'Export an incomplete history?',
      message: "Part of the history couldn't be read, so some draws may be missing.",
      confirmLabel: `Export ${formatCount(csv.drawCount, 'draw')}`,
    });
    return isConfirmed ? csv : null;
  }

  async function runExport(deliverCsv: (csv: HistoryCsv) => Promise<void>): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      const csv = await prepareCsv(controller.signal);
      if (controller.signal.aborted) return;
      if (csv) await deliverCsv(csv);
      else setStep(CHOICE_STEP);
    } catch (error) {
      if (controller.signal.aborted) return;
      setStep(CHOICE_STEP);
      throw error;
    } finally {
      if (controllerRef.current === controller) controllerRef.current = null;
    }
  }

  async function copyCsv(csv: HistoryCsv): Promise<void> {
    // Android rejects a text that exceeds its transaction buffer of about 1 MB.
    const isCopied = await setStringAsync(csv.text).catch(() => false);
    if (!isCopied) return setStep({ name: 'copyFailed', csv });
    closeSheet();
    showToast({ message: `Copied ${formatCount(csv.drawCount, 'draw')} as CSV` });
  }

  async function shareCsv(csv: HistoryCsv): Promise<void> {
    closeSheet();
    try {
      const file = createCsvFile(csv.text, new Date());
      await shareSheet.shareFile({ ...file, type: 'csv' }, await measureAnchor());
    } catch {
      showToast({
        tone: 'danger',
        message: "Couldn't share the file.",
        action: { label: 'Retry', onPress: () => void shareCsv(csv) },
      });
    }
  }

  return {
    isOpen,
    step,
    closeSheet,
    openSheet() {
      setStep(CHOICE_STEP);
      setIsOpen(true);
    },
    copyText: () => void runAction(() => runExport(copyCsv)),
    shareFile() {
      // The text of a failed copy is reused: no second wait and no second PIN.
      if (step.name === 'copyFailed') void shareCsv(step.csv);
      else void runAction(() => runExport(shareCsv));
    },
  };
}
