import type { ImportResult } from '@arrivo/api-client';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCardSegment } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Notice } from '@/components/ui/Notice';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { showSnackbar } from '@/components/ui/snackbar';
import type { PickedFile } from '@/lib/adapters';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';
import { navigateBack } from '@/lib/navigation';

import { ImportInstructions } from './ImportInstructions';
import { getFileErrorMessage, MAX_FILE_BYTES } from './importMessages';
import { countRows, PreviewRow, PreviewSummary, sortRows } from './ImportPreview';
import { useApplyImport, usePreviewImport, type ImportKind } from './queries';

/** Picks a file, previews it, and imports it. */
function useImportFlow(kind: ImportKind) {
  const { files } = useAdapters();
  const previewImport = usePreviewImport(kind);
  const applyImport = useApplyImport(kind);
  const [errorMessage, setErrorMessage] = useState<string>();
  const showError = (error: unknown) => setErrorMessage(getFileErrorMessage(error));

  async function pickFile() {
    const file = await files.pickCsvFile();
    if (!file) return;
    const isTooLarge = (file.sizeBytes ?? 0) > MAX_FILE_BYTES;
    setErrorMessage(isTooLarge ? getText('imports.fileErrors.file_too_large') : undefined);
    if (isTooLarge) previewImport.reset();
    else await previewImport.mutateAsync(file).catch(showError);
  }

  async function importFile(file: PickedFile) {
    setErrorMessage(undefined);
    await applyImport.mutateAsync(file).then((result) => {
      showSnackbar(getText(`imports.done.${kind}`, { count: countRows(result, 'create', 'update') }));
      navigateBack();
    }, showError);
  }

  const { data: preview, variables: file, isPending: isPreviewing } = previewImport;
  return { file, preview, isPreviewing, errorMessage, pickFile, importFile };
}

function getFooterNote(kind: ImportKind, preview: ImportResult): string | undefined {
  if (countRows(preview, 'error') > 0) return getText('imports.notes.hasErrors');
  if (countRows(preview, 'create', 'update') === 0) return getText('imports.notes.noChanges');
  const count = countRows(preview, 'create');
  return kind === 'members' && count > 0 ? getText('imports.notes.invitations', { count }) : undefined;
}

export function ImportScreen() {
  const kind: ImportKind = useLocalSearchParams().kind === 'sites' ? 'sites' : 'members';
  const { file, preview, isPreviewing, errorMessage, pickFile, importFile } = useImportFlow(kind);
  const rows = useMemo(() => sortRows(preview?.rows ?? []), [preview]);
  const count = preview && countRows(preview, 'error') === 0 ? countRows(preview, 'create', 'update') : 0;

  const pickFileButton = {
    label: getText(file ? 'imports.chooseAnother' : 'imports.choose'),
    icon: 'document-outline',
    onPress: pickFile,
  } as const;
  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {file && count > 0 ? (
        <Button label={getText(`imports.apply.${kind}`, { count })} onPress={() => importFile(file)} />
      ) : (
        <Button {...pickFileButton} />
      )}
    </>
  );

  return (
    <DetailScreen
      accent="manager"
      title={getText(`imports.title.${kind}`)}
      footer={footer}
      footerNote={preview && getFooterNote(kind, preview)}
      list={{
        items: rows,
        getKey: (row) => String(row.rowNumber),
        renderItem: (row, index) => (
          <ListCardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <PreviewRow kind={kind} row={row} />
          </ListCardSegment>
        ),
      }}
    >
      {isPreviewing && <RowsSkeleton />}
      {file && preview && <PreviewSummary fileName={file.name} preview={preview} />}
      {count > 0 && <Button {...pickFileButton} variant="outline" isCompact />}
      {!isPreviewing && !preview && <ImportInstructions kind={kind} />}
    </DetailScreen>
  );
}
