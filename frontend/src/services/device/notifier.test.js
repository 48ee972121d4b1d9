import * as Notifications from 'expo-notifications';
import { notifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test('a later alert is left with the system under its id, to arrive with the app closed', async () => {
  const at = '2026-06-02T04:00:00.000Z';
  await notifier.post({ id: 'risk', title: 'High risk', at });
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'risk',
    trigger: { type: 'date', date: new Date(at) },
  });
});

test('a phone that may still ask has not denied the permission', async () => {
  const beforeAsking = { status: 'denied', granted: false, canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValue(beforeAsking);
  expect(await notifier.permission()).toBe('undetermined');
});

test('the tap that opened the app is handed on', () => {
  const content = { data: { plotId: 'hill' } };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content } },
  });
  const listener = jest.fn();
  notifier.onTap(listener);
  expect(listener).toHaveBeenCalledWith({ plotId: 'hill' });
});

test('the tap that opened the app is not handed on again after the next sign-in', () => {
  let kept = { notification: { request: { content: { data: { plotId: 'hill' } } } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => kept);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (kept = null));
  const listener = jest.fn();
  notifier.onTap(listener);
  notifier.onTap(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});
