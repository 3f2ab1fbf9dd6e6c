// Expo transpiles only this file. tsx lets it import other TypeScript files.
import 'tsx/cjs';

import { createAppConfig } from '../../../apps/mobile/config/createAppConfig';

// Without Firebase and the push entitlement, this builds with no Google account and with a free Apple one.
export default createAppConfig({
  projectRoot: __dirname,
  name: 'Arrivo Dev',
  applicationId: process.env.APP_ID ?? 'app.arrivo.dev',
  androidMapsKey: process.env.ANDROID_MAPS_API_KEY,
  isPushEnabled: false,
});
