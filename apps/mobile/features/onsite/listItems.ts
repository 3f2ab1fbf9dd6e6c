import type { AbsenceStatus, AbsentMember, OnSite, PresentMember, Site } from '@arrivo/api-client';

import { getText, type TextKey } from '@/lib/i18n';
import { includesSearchText } from '@/lib/search';

export type OnSiteItem = { key: string } & (
  | { type: 'site'; name: string; memberCount: number }
  | { type: 'present'; member: PresentMember; isLast: boolean }
  | { type: 'siteSummary'; site: Site; memberCount: number; isFirst: boolean; isLast: boolean }
  | { type: 'section'; title: string }
  | { type: 'absent'; member: AbsentMember; siteName?: string; isFirst: boolean; isLast: boolean }
);

const ABSENCE_SECTIONS: { titleKey: TextKey; statuses: AbsenceStatus[] }[] = [
  { titleKey: 'onsite.sections.late', statuses: ['late'] },
  { titleKey: 'onsite.sections.missed', statuses: ['missed'] },
  { titleKey: 'onsite.sections.expected', statuses: ['expected'] },
  { titleKey: 'onsite.sections.clockedOut', statuses: ['clockedOut'] },
  { titleKey: 'onsite.sections.off', statuses: ['timeOff', 'notScheduled'] },
];

export function countMembers({ sites, membersWithoutSite, absentMembers }: OnSite) {
  const presentMembers = [...sites.flatMap((presence) => presence.members), ...membersWithoutSite];
  const onBreak = presentMembers.filter((member) => member.status === 'onBreak').length;
  return {
    total: presentMembers.length + absentMembers.length,
    present: presentMembers.length,
    onShift: presentMembers.length - onBreak,
    onBreak,
    late: absentMembers.filter((member) => member.status === 'late').length,
  };
}

/** Returns `report` with only the members whose shift is running without a clock-in. */
export function selectLateMembers(report: OnSite): OnSite {
  return {
    ...report,
    sites: report.sites.map(({ site }) => ({ site, members: [] })),
    membersWithoutSite: [],
    absentMembers: report.absentMembers.filter((member) => member.status === 'late'),
  };
}

type SearchPredicate = (memberName: string, siteName?: string) => boolean;

function listPresenceItems({ sites, membersWithoutSite }: OnSite, matchesSearch: SearchPredicate): OnSiteItem[] {
  const groups = [
    ...sites.map(({ site, members }) => ({ key: site.id, name: site.name, members })),
    { key: 'no-site', name: getText('onsite.noSite'), members: membersWithoutSite },
  ];
  return groups.flatMap(({ key, name, members }): OnSiteItem[] => {
    const matches = members.filter((member) => matchesSearch(member.displayName, name));
    if (matches.length === 0) return [];
    const rows = matches.map((member, index): OnSiteItem => ({
      key: member.memberId,
      type: 'present',
      member,
      isLast: index === matches.length - 1,
    }));
    return [{ key, type: 'site', name, memberCount: members.length }, ...rows];
  });
}

function listAbsenceItems({ sites, absentMembers }: OnSite, matchesSearch: SearchPredicate): OnSiteItem[] {
  const siteNames = new Map(sites.map(({ site }) => [site.id, site.name]));
  const getSiteName = ({ shift }: AbsentMember) => shift?.siteId && siteNames.get(shift.siteId);
  const allMatches = absentMembers.filter((member) => matchesSearch(member.displayName, getSiteName(member)));

  return ABSENCE_SECTIONS.flatMap(({ titleKey, statuses }): OnSiteItem[] => {
    const matches = statuses.flatMap((status) => allMatches.filter((member) => member.status === status));
    if (matches.length === 0) return [];
    const rows = matches.map((member, index): OnSiteItem => ({
      key: member.memberId,
      type: 'absent',
      member,
      siteName: getSiteName(member),
      isFirst: index === 0,
      isLast: index === matches.length - 1,
    }));
    return [{ key: titleKey, type: 'section', title: getText(titleKey) }, ...rows];
  });
}

/** Flattens the report for a virtualized list. `searchText` matches a member's name or their site's. */
export function listOnSiteItems(report: OnSite, searchText: string): OnSiteItem[] {
  const matchesSearch: SearchPredicate = (memberName, siteName = '') =>
    searchText === '' || includesSearchText(memberName, searchText) || includesSearchText(siteName, searchText);
  return [...listPresenceItems(report, matchesSearch), ...listAbsenceItems(report, matchesSearch)];
}

/** Returns the rows below the map, one for each site. */
export function listSiteSummaryItems({ sites }: OnSite): OnSiteItem[] {
  return sites.map(({ site, members }, index) => ({
    key: site.id,
    type: 'siteSummary',
    site,
    memberCount: members.length,
    isFirst: index === 0,
    isLast: index === sites.length - 1,
  }));
}
