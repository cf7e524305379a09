import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: jest.requireActual('expo-haptics').NotificationFeedbackType,
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test.each(['success', 'error'] as const)('plays %s as a notification', (feedback) => {
  haptics.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});

test('plays the selection feedback', () => {
  haptics.playFeedback('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
