import type { ImportColumn } from '@arrivo/api-client';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { PromptCard } from '@/components/ui/PromptCard';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';

import type { ImportKind } from './queries';

const COLUMNS = {
  members: { required: ['email', 'name'], optional: ['role', 'payrollId', 'sites'] },
  sites: { required: ['name', 'latitude', 'longitude'], optional: ['radius', 'address'] },
} as const satisfies Record<ImportKind, Record<'required' | 'optional', ImportColumn[]>>;

/** Makes a spreadsheet open the template, and save it again, as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

export function ImportInstructions({ kind }: { kind: ImportKind }) {
  const { files } = useAdapters();
  const { required, optional } = COLUMNS[kind];
  const columns = [...required, ...optional];

  // The template has no example row, which could be imported by mistake.
  function shareTemplate() {
    const header = columns.map((column) => getText(`imports.columns.${column}`)).join(',');
    const bytes = new TextEncoder().encode(`${BYTE_ORDER_MARK}${header}\r\n`);
    return files.shareFile({ name: `arrivo-${kind}.csv`, mimeType: 'text/csv', bytes });
  }

  return (
    <>
      <PromptCard
        icon="grid-outline"
        tone="accent"
        title={getText('imports.intro.title')}
        message={getText(`imports.intro.${kind}`)}
      >
        <Button
          label={getText('imports.shareTemplate')}
          icon="share-outline"
          variant="secondary"
          isCompact
          onPress={shareTemplate}
        />
      </PromptCard>
      <SectionHeader title={getText('imports.columnsTitle')} />
      <ListCard>
        {columns.map((column, index) => (
          <Row
            key={column}
            title={getText(`imports.columns.${column}`)}
            subtitle={getText(column === 'name' ? `imports.nameHints.${kind}` : `imports.hints.${column}`)}
            trailing={index < required.length && <Badge tone="info" label={getText('imports.required')} />}
          />
        ))}
      </ListCard>
      <Text variant="secondary" className="px-1">
        {getText('imports.limits')}
      </Text>
    </>
  );
}
