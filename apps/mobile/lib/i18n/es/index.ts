import { approvals } from './approvals';
import { auth } from './auth';
import { automation } from './automation';
import { clock } from './clock';
import { correction } from './correction';
import { entry } from './entry';
import { hours } from './hours';
import { imports } from './imports';
import { inbox } from './inbox';
import { me } from './me';
import { members } from './members';
import { onsite } from './onsite';
import { payroll } from './payroll';
import { permissions } from './permissions';
import { privacy } from './privacy';
import { requests } from './requests';
import { schedule } from './schedule';
import { settings } from './settings';
import { siteForm } from './siteForm';
import { sites } from './sites';
import { timeOff } from './timeOff';
import { today } from './today';
import { ui } from './ui';

export const es = {
  approvals,
  auth,
  automation,
  clock,
  correction,
  entry,
  hours,
  imports,
  inbox,
  me,
  members,
  onsite,
  payroll,
  permissions,
  privacy,
  requests,
  schedule,
  settings,
  siteForm,
  sites,
  timeOff,
  today,
  ui,
};
