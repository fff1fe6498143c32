import { registerApp } from '@/registerApp';

import { getApiUrl } from './apiUrl';
import { fakeBilling } from './fakeBilling';
import { FakeBillingControls } from './FakeBillingControls';
import { reportEmulatedFontScale } from './fontScale';

reportEmulatedFontScale();
registerApp({
  apiUrl: getApiUrl(process.env.EXPO_PUBLIC_API_PORT ?? '8000'),
  billing: fakeBilling,
  PaywallControls: FakeBillingControls,
});
