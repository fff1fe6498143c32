import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { closeDialog } from '@/stores/dialog';
import { setSession } from '@/stores/session';
import { hideToast } from '@/stores/toast';

import { scheduledNotifications } from './standInNotifications';
import { server } from './standInServer';
import { setWindowDimensions } from './windowDimensions';

apiClient.defaults.adapter = server.handleRequest;

beforeEach(async () => {
  jest.clearAllMocks();
  server.reset();
  setWindowDimensions();
  onlineManager.setOnline(true);
  setSession(null);
  hideToast();
  closeDialog(false);
  scheduledNotifications.clear();
  await AsyncStorage.clear();
});
