import notifee, {type Notification} from '@notifee/react-native';
import type {LocalNotification, NotificationActionId} from '../../../types/adapters/feedback';

/** An iOS notification has no colour or icon of its own. */
const TALLY_SYMBOLS = {program: '🔴', preview: '🟢', off: '⚪️', unknown: '⚠️'};

/** The returned function registers a notification's action, and returns Notifee's form of it. */
export function createIosNotificationPreparer(): (
  notification: LocalNotification,
) => Promise<Notification> {
  const actionLabels = new Map<NotificationActionId, string>();

  return async ({id, title, body, tallyState, action}) => {
    if (action && actionLabels.get(action.id) !== action.label) {
      actionLabels.set(action.id, action.label);
      // Each call replaces all categories.
      await notifee.setNotificationCategories(
        Array.from(actionLabels, ([actionId, label]) => ({
          id: actionId,
          actions: [{id: actionId, title: label}],
        })),
      );
    }
    return {
      id,
      title: tallyState ? `${TALLY_SYMBOLS[tallyState]} ${title}` : title,
      body,
      ios: {
        interruptionLevel: 'timeSensitive',
        foregroundPresentationOptions: {list: true, banner: false, badge: false, sound: false},
        ...(action && {categoryId: action.id}),
      },
    };
  };
}
