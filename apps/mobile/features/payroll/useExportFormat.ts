import type { PayrollExportFormat } from '@arrivo/api-client';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { useAdapters } from '@/lib/adapters/context';
import { createStoredValue } from '@/lib/storage/storedValue';

import { SPREADSHEET_FORMATS, VENDOR_FORMATS } from './ExportFormatPicker';

const DEFAULT_FORMAT = 'summary';
const formatSchema = z.enum([...SPREADSHEET_FORMATS, ...VENDOR_FORMATS]);

/** Returns the selected export format, which starts as the one that `saveFormat` last stored on this phone. */
export function useExportFormat() {
  const storedFormat = createStoredValue(useAdapters().storage, 'payrollExportFormat', formatSchema);
  const [selectedFormat, selectFormat] = useState<PayrollExportFormat>();
  const { data: lastFormat } = useQuery({
    queryKey: ['payroll', 'lastExportFormat'],
    queryFn: async () => (await storedFormat.read()) ?? DEFAULT_FORMAT,
    gcTime: 0,
  });
  const format = selectedFormat ?? lastFormat ?? DEFAULT_FORMAT;
  return { format, selectFormat, saveFormat: () => storedFormat.write(format) };
}
