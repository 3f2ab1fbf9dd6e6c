import type { PayrollExportFormat } from '@arrivo/api-client';

import { ListCard } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getText } from '@/lib/i18n';

export const SPREADSHEET_FORMATS = ['summary', 'entries'] as const;
export const VENDOR_FORMATS = ['gusto', 'adp', 'paychex'] as const;

interface ExportFormatPickerProps {
  value: PayrollExportFormat;
  onChange: (format: PayrollExportFormat) => void;
}

export function ExportFormatPicker({ value, onChange }: ExportFormatPickerProps) {
  const renderOption = (format: PayrollExportFormat, description?: string) => (
    <OptionRow
      key={format}
      role="radio"
      label={getText(`payroll.export.formats.${format}`)}
      description={description}
      isSelected={format === value}
      onPress={() => onChange(format)}
    />
  );

  return (
    <>
      <SectionHeader title={getText('payroll.export.spreadsheets')} />
      <ListCard>
        {SPREADSHEET_FORMATS.map((format) => renderOption(format, getText(`payroll.export.descriptions.${format}`)))}
      </ListCard>
      <SectionHeader title={getText('payroll.export.vendors')} />
      <ListCard>{VENDOR_FORMATS.map((format) => renderOption(format))}</ListCard>
    </>
  );
}
