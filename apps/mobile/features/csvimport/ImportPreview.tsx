import type { ImportAction, ImportResult, ImportRow } from '@arrivo/api-client';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';

import { formatColumns, getRowErrorMessage } from './importMessages';
import type { ImportKind } from './queries';

const ACTION_BADGES: Record<ImportAction, Omit<BadgeProps, 'label'>> = {
  error: { tone: 'danger', icon: 'alert-circle' },
  skip: { tone: 'warning', icon: 'remove-circle' },
  update: { tone: 'info', icon: 'create' },
  create: { tone: 'success', icon: 'add-circle' },
  unchanged: { tone: 'neutral' },
};

const ACTION_ORDER = Object.keys(ACTION_BADGES);

/** Puts the rows that need a look first, and keeps the file's order within each action. */
export function sortRows(rows: ImportRow[]): ImportRow[] {
  return ACTION_ORDER.flatMap((action) => rows.filter((row) => row.action === action));
}

export function countRows({ rows }: ImportResult, ...actions: ImportAction[]): number {
  return rows.filter((row) => actions.includes(row.action)).length;
}

export function PreviewSummary({ fileName, preview }: { fileName: string; preview: ImportResult }) {
  const errorCount = countRows(preview, 'error');
  return (
    <>
      <Card>
        <Text weight="semibold">{fileName}</Text>
        <EqualColumns>
          <StatTile value={String(countRows(preview, 'create'))} label={getText('imports.totals.create')} />
          <StatTile value={String(countRows(preview, 'update'))} label={getText('imports.totals.update')} />
          <StatTile
            value={String(countRows(preview, 'unchanged', 'skip'))}
            label={getText('imports.totals.unchanged')}
          />
        </EqualColumns>
      </Card>
      {errorCount > 0 && <Notice tone="danger" message={getText('imports.errorCount', { count: errorCount })} />}
      {preview.ignoredColumns.length > 0 && (
        <Notice message={getText('imports.ignoredColumns', { columns: preview.ignoredColumns.join(', ') })} />
      )}
    </>
  );
}

export function PreviewRow({ kind, row }: { kind: ImportKind; row: ImportRow }) {
  const rowLabel = getText('imports.row', { row: row.rowNumber });
  return (
    <Row
      title={row.name || row.email || rowLabel}
      subtitle={[rowLabel, row.email].filter(Boolean).join(' · ')}
      trailing={<Badge {...ACTION_BADGES[row.action]} label={getText(`imports.actions.${row.action}`)} />}
    >
      <FieldError message={getRowErrorMessage(row)} />
      {row.changedColumns && (
        <Text variant="secondary">{getText('imports.changes', { columns: formatColumns(row.changedColumns) })}</Text>
      )}
      {row.action === 'skip' && <Text variant="secondary">{getText(`imports.skipped.${kind}`)}</Text>}
    </Row>
  );
}
