import '@expo/metro-runtime';

import { registerApp } from '@/bootstrap/registerApp';

import { applyFontScale } from './applyFontScale';
import { createBrowserPhone } from './createBrowserPhone';
import { mountPanel } from './panel/mountPanel';
import { createPhoneControls } from './phoneControls';

applyFontScale(Number(localStorage.getItem('phone.fontScale') ?? 1));

const phone = createBrowserPhone();
const controls = createPhoneControls(phone, registerApp(phone));

// The Playwright tests drive the phone through the same controls as the panel.
window.phoneControls = controls;
mountPanel(phone, controls);
