import { createStore, type StoreApi } from 'zustand';

import { createPartCollector, joinChunks, type PartChunks } from '../../../domain/qrParts';
import { decodeInlineCode, validatePayload } from '../../../domain/shareCodec';
import { parseSharedText, type SharedContent } from '../../../domain/sharedText';
import type { SharePayload } from '../../../domain/sharePayload';
import type {
  CameraPermission,
  PickOptions,
  QrScannerService,
} from '../../../services/QrScannerService';
import { ShareServiceError, type ShareService } from '../../../services/ShareService';
import type { ImportProblem } from './importProblems';

type ImportSource = 'text' | 'link' | 'camera' | 'image';
export type CameraStatus = 'off' | 'on' | 'failed' | Exclude<CameraPermission, 'granted'>;

export interface PartialCode {
  chunks: PartChunks;
  /** The source of the latest part. */
  source: ImportSource;
}

interface ImportState {
  /** The content of the code field. */
  text: string;
  camera: CameraStatus;
  /** The code whose part was read last, until it is complete. */
  partialCode: PartialCode | null;
  isFetching: boolean;
  failure: { source: ImportSource; problem: ImportProblem } | null;
  /** The wheel to preview. */
  payload: SharePayload | null;
}

interface ImportCommands {
  setText(text: string): void;
  submitText(text: string): void;
  openLink(url: string): void;
  pickImages(options: PickOptions): Promise<void>;
  startCamera(): Promise<void>;
  stopCamera(status: 'off' | 'failed'): void;
  handleScan(qrText: string): void;
  reportProblem(source: ImportSource, problem: ImportProblem): void;
  startOver(): void;
}

export type ImportSession = ImportState & ImportCommands;

const INITIAL_STATE: ImportState = {
  text: '',
  camera: 'off',
  partialCode: null,
  isFetching: false,
  failure: null,
  payload: null,
};

/** Turns input from every source into a payload to preview. It stores nothing. */
export function createImportSession(
  share: ShareService | null,
  qrScanner: QrScannerService,
): StoreApi<ImportSession> {
  let collectPart = createPartCollector();
  /** Incremented by each input, so that a slow response cannot replace a later result. */
  let inputNumber = 0;
  let lastScannedText: string | null = null;

  return createStore<ImportSession>((set, get) => {
    function reportProblem(source: ImportSource, problem: ImportProblem): void {
      set({ failure: { source, problem } });
    }

    async function fetchWheel(source: ImportSource, code: string): Promise<void> {
      if (!share) return reportProblem(source, { reason: 'linksUnavailable' });
      const requestNumber = inputNumber;
      set({ isFetching: true, camera: 'off' });
      try {
        const value = await share.fetch(code);
        if (requestNumber === inputNumber) applyContent(source, validatePayload(value));
      } catch (error) {
        const reason = error instanceof ShareServiceError ? error.reason : 'unreachable';
        if (requestNumber === inputNumber) reportProblem(source, { reason });
      }
      if (requestNumber === inputNumber) set({ isFetching: false });
    }

    function applyContent(source: ImportSource, content: SharedContent): void {
      switch (content.kind) {
        case 'payload':
          return set({ payload: content.payload, camera: 'off', partialCode: null });
        case 'shortCode':
          return void fetchWheel(source, content.code);
        case 'part': {
          const chunks = collectPart(content.part);
          const inlineCode = joinChunks(chunks);
          if (inlineCode === null) return set({ partialCode: { chunks, source } });
          collectPart = createPartCollector();
          set({ partialCode: null });
          return applyContent(source, decodeInlineCode(inlineCode));
        }
        case 'problem': {
          const isUnrelated = source !== 'text' && content.problem.reason === 'noCode';
          return reportProblem(
            source,
            isUnrelated ? { reason: 'unrelatedQrCode' } : content.problem,
          );
        }
      }
    }

    /** Applies the texts until one gives a wheel. A problem counts only if no text is usable. */
    function readTexts(source: ImportSource, texts: readonly string[]): void {
      inputNumber++;
      set({ payload: null, failure: null, isFetching: false });
      const options = { shareOrigin: share?.origin, acceptsBareShortCode: source === 'text' };
      const contents = texts.map((text) => parseSharedText(text, options));
      const usableContents = contents.filter(({ kind }) => kind !== 'problem');
      for (const content of usableContents.length > 0 ? usableContents : contents.slice(0, 1)) {
        applyContent(source, content);
        if (get().payload || get().isFetching) return;
      }
    }

    return {
      ...INITIAL_STATE,
      reportProblem,

      setText: (text) => set({ text, failure: null }),

      submitText(text) {
        readTexts('text', [text]);
      },

      openLink(url) {
        readTexts('link', [url]);
        const { partialCode, failure, isFetching, startCamera } = get();
        // The field keeps a link that failed to load, so that Continue can try it again.
        if (isFetching) set({ text: url });
        else if (partialCode && !failure) void startCamera();
      },

      async pickImages(options) {
        try {
          const texts = await qrScanner.scanPickedImages(options);
          if (texts === null) return;
          if (texts.length === 0) return reportProblem('image', { reason: 'noQrCode' });
          readTexts('image', texts);
        } catch {
          reportProblem('image', { reason: 'unreadableImage' });
        }
      },

      async startCamera() {
        lastScannedText = null;
        const permission = await qrScanner.requestCameraPermission().catch(() => 'failed' as const);
        set({ camera: permission === 'granted' ? 'on' : permission, failure: null });
      },

      stopCamera: (camera) => set({ camera }),

      handleScan(qrText) {
        if (get().camera !== 'on' || qrText === lastScannedText) return;
        lastScannedText = qrText;
        readTexts('camera', [qrText]);
      },

      startOver: () => set(INITIAL_STATE),
    };
  });
}
