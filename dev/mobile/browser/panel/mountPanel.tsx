import './panel.css';

import { createRoot } from 'react-dom/client';

import type { BrowserPhone } from '../createBrowserPhone';
import type { PhoneControls } from '../phoneControls';
import { Panel } from './Panel';

/** Below this width the page shows only the app. panel.css has the same breakpoint. */
const MIN_PANEL_WIDTH = 800;

export function mountPanel(phone: BrowserPhone, controls: PhoneControls): void {
  void controls.syncClock();
  if (window.innerWidth < MIN_PANEL_WIDTH) return;
  const container = document.body.appendChild(document.createElement('aside'));
  container.id = 'panel';
  createRoot(container).render(<Panel phone={phone} controls={controls} />);
}
