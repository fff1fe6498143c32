import Constants from 'expo-constants';

import { storeBilling } from '@/billing/storeBilling';
import { registerApp } from '@/registerApp';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string')
  throw new Error('extra.apiUrl is undefined: set API_URL when building the app.');

registerApp({ apiUrl, billing: storeBilling });
