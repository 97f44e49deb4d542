export { InboxScreen } from './inbox-screen';
export { NotificationToasts } from './notification-toasts';
