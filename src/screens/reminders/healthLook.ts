import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { Glyph } from '@/ui';
import { isProblem, type ReminderHealth } from '@/vault/reminders/health';

export function healthLook(health: ReminderHealth): {
  icon: Glyph;
  tone: 'soon' | 'valid' | 'accent';
} {
  if (isProblem(health)) return { icon: BellOff, tone: 'soon' };
  return health === 'working' ? { icon: BellRing, tone: 'valid' } : { icon: Bell, tone: 'accent' };
}
