import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/language';
import { Button, IconButton } from './Button';
import { useAnnouncement } from './focus';
import { Icon, type Glyph } from './Icon';
import { useMustWait } from './NoticeQueue';
import type { Action } from './overlay/overlays';
import { Text } from './Text';
import { radius, space, TONES, TOUCH_TARGET, useColors, type Tone } from './theme';

interface NoticeProps {
  message: string;
  /** `expired` is for a failure, and is announced as it appears. */
  tone?: Tone;
  icon?: Glyph;
  action?: Action;
  onDismiss?: () => unknown;
}

/** One line that says what happened, and offers what to do. */
export function Notice({
  message,
  tone = 'neutral',
  icon,
  action,
  onDismiss,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { ink, ground } = TONES[tone];
  const failed = tone === 'expired';
  useAnnouncement(failed ? message : undefined);
  if (useMustWait(!failed && tone !== 'soon')) return null;
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[ground], paddingLeft: icon ? space.l : space.xs },
      ]}
    >
      {icon && <Icon icon={icon} color={ink} />}
      <View style={styles.body}>
        <Text
          {...(failed && { role: 'alert', 'aria-live': 'polite' })}
          color={failed ? ink : 'text'}
          style={styles.message}
        >
          {message}
        </Text>
        {action && <Button kind="text" {...action} style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton icon={X} color="muted" label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 10,
  },
  // Its target reaches into the padding, so that it adds little height when it wraps.
  action: { marginVertical: -10 },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    paddingHorizontal: space.m,
  },
});
