import type { NotificationPorts } from '@/model/ports/notifications';

import { notifications } from './notifications';

export const notificationPorts: NotificationPorts = { notifications };
