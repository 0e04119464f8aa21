import type { ReactNode } from 'react';

import { Banner, BottomSheet, Button, ListGroup, ListRow, useShareAnchor } from '../../components';
import { formatCount } from '../../domain/text';
import { ExportProgress } from './ExportProgress';
import type { HistoryFilter } from './historyFilters';
import { useHistoryExport } from './useHistoryExport';

/** Opens the sheet that exports the draws within `filter`. */
export function ExportButton({ filter }: { filter: HistoryFilter }): ReactNode {
  const { ref, measureAnchor } = useShareAnchor();
  const { isOpen, step, openSheet, closeSheet, copyText, shareFile } = useHistoryExport(
    filter.wheelId,
    measureAnchor,
  );
  return (
    <>
      <Button
        ref={ref}
        variant="primary"
        size="small"
        label="Export"
        disabled={filter.drawCount === 0}
        onPress={openSheet}
      />
      <BottomSheet
        visible={isOpen}
        title="Export history"
        subtitle={`${formatCount(filter.drawCount, 'draw')} · ${filter.label}`}
        onClose={closeSheet}
      >
        {step.name === 'choice' && (
          <ListGroup>
            <ListRow
              icon="content-copy"
              label="Copy as CSV"
              description="Paste it into a spreadsheet or a message"
              onPress={copyText}
            />
            <ListRow
              icon="file-delimited-outline"
              label="Share as a file"
              description="Opens in Excel, Numbers or Sheets"
              onPress={shareFile}
            />
          </ListGroup>
        )}
        {step.name === 'progress' && (
          <ExportProgress drawCount={step.drawCount} totalCount={filter.drawCount} />
        )}
        {step.name === 'copyFailed' && (
          <>
            <Banner
              tone="danger"
              icon="clipboard-alert-outline"
              title="Couldn't copy the history"
              message="It may be too long for the clipboard."
            />
            <Button
              variant="primary"
              icon="file-delimited-outline"
              label="Share as a file"
              onPress={shareFile}
            />
          </>
        )}
      </BottomSheet>
    </>
  );
}
