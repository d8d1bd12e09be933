import notifee, {
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
  type Notification,
} from '@notifee/react-native';
import {LIGHT_COLORS} from '../../../styles/colors';
import type {LocalNotification} from '../../../types/adapters/feedback';

const TALLY_COLORS = {
  program: LIGHT_COLORS.program,
  preview: LIGHT_COLORS.preview,
  off: LIGHT_COLORS.tallyOff,
  unknown: LIGHT_COLORS.tallyUnknownStripe,
};

/** Notifee renders Android text as HTML, and input and caller names come from other devices. */
function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);
}

/** Creates or renames the notification's channel, and returns Notifee's form of it. */
export async function prepareAndroidNotification({
  id,
  channelName,
  title,
  body,
  tallyState,
  action,
  timeoutMs,
}: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id,
    name: channelName,
    // A lower importance can be hidden from the lock screen. `HIGH` appears over other apps.
    importance: id === 'call' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
    badge: false,
  });
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PUBLIC,
      // Android 7 has no channels, and the default would add sound and vibration.
      defaults: [AndroidDefaults.LIGHTS],
      onlyAlertOnce: true,
      timeoutAfter: timeoutMs,
      pressAction: {id: 'default'},
      ...(tallyState && {largeIcon: `tally_${tallyState}`, color: TALLY_COLORS[tallyState]}),
      ...(action && {
        actions: [{title: escapeHtml(action.label), pressAction: {id: action.id}}],
        ongoing: true,
        autoCancel: false,
      }),
    },
  };
}
