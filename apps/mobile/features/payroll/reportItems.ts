import type { PayrollAdjustment, PayrollMember, PayrollReport } from '@arrivo/api-client';

import { getText } from '@/lib/i18n';
import { includesSearchText } from '@/lib/search';

/** A longer section is cut to this many rows until it is expanded, so that the sections below stay within reach. */
const COLLAPSED_ROW_COUNT = 8;

const SECTIONS = ['attention', 'awaiting', 'adjustments', 'hours', 'confirmed', 'withoutHours'] as const;

export type Section = (typeof SECTIONS)[number];

export type ReportRow = { key: string } & (
  | { type: 'member'; member: PayrollMember }
  | { type: 'adjustment'; member: PayrollMember; adjustment: PayrollAdjustment }
  | { type: 'showAll'; section: Section; rowCount: number }
);

export type ReportItem =
  { key: string; type: 'heading'; title: string } | (ReportRow & { isFirst: boolean; isLast: boolean });

/** Returns the rows that a collapsed section shows. A single extra row is shown, since "Show all" would take its space. */
export function collapseRows<Row>(rows: Row[]): Row[] {
  return rows.length > COLLAPSED_ROW_COUNT + 1 ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows;
}

export function hasActivity(member: PayrollMember): boolean {
  return member.timeOff !== undefined || member.totalMinutes + member.adjustments.length + member.issues.length > 0;
}

function findSection(member: PayrollMember, { status }: PayrollReport): Section {
  if (member.issues.length > 0) return 'attention';
  if (member.confirmedAt) return 'confirmed';
  if (member.totalMinutes === 0) return 'withoutHours';
  return status === 'inProgress' ? 'hours' : 'awaiting';
}

function listRows(section: Section, members: PayrollMember[], report: PayrollReport): ReportRow[] {
  if (section === 'adjustments') {
    return members.flatMap((member) =>
      member.adjustments.map((adjustment) => ({
        key: `${member.memberId} ${adjustment.periodStart}`,
        type: 'adjustment',
        member,
        adjustment,
      })),
    );
  }
  return members
    .filter((member) => findSection(member, report) === section)
    .map((member) => ({ key: member.memberId, type: 'member', member }));
}

/** Flattens the report into headings and rows, with the people who need attention first. */
export function listReportItems(report: PayrollReport, searchText: string, expandedSections: Section[]): ReportItem[] {
  const members = searchText
    ? report.members.filter((member) => includesSearchText(member.displayName, searchText))
    : report.members;

  return SECTIONS.flatMap((section): ReportItem[] => {
    const allRows = listRows(section, members, report);
    if (allRows.length === 0) return [];
    const visibleRows = expandedSections.includes(section) ? allRows : collapseRows(allRows);
    const showAllRow: ReportRow = { key: `${section} showAll`, type: 'showAll', section, rowCount: allRows.length };
    const rows = visibleRows.length < allRows.length ? [...visibleRows, showAllRow] : allRows;
    const title = getText(section === 'adjustments' ? 'payroll.totals.adjustments' : `payroll.sections.${section}`);
    return [
      { key: section, type: 'heading', title },
      ...rows.map((row, index) => ({ ...row, isFirst: index === 0, isLast: index === rows.length - 1 })),
    ];
  });
}
