import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { categoryName, joinFacts, t } from '@/language';
import { categoryWithId } from '@/model/category';
import type { Document } from '@/model/document';
import { currentTerm } from '@/model/expiry';
import { Icon, makeStyles, radius, space, Text, Touchable } from '@/ui';
import { ExpiryBadge } from './ExpiryBadge';
import { openDocument } from './openDocument';
import { Thumbnail } from './Thumbnail';
import { useSnapshot, useToday } from './vaultContext';

interface DocumentRowProps {
  document: Document;
  /** In place of its category. */
  fact?: string;
  /** Why it needs attention. */
  reason?: string;
  /** The line of its pages that a search found. */
  excerpt?: string;
  /** It is the one in the pane beside the list. */
  open?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** Opens the document unless given. */
  onPress?: () => unknown;
  onLongPress?: () => void;
}

export function DocumentRow({
  document,
  fact,
  reason,
  excerpt,
  open,
  checked,
  onPress = () => openDocument(document.id),
  onLongPress,
}: DocumentRowProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const category = useSnapshot(({ categories }) => categoryWithId(categories, document.categoryId));
  const warning = joinFacts(reason, document.dateUnchecked && t('home.checkDate'));
  const remark = joinFacts(
    document.pages.length === 0 && t('home.needsScan'),
    currentTerm(document, today)?.expected && t('home.expectedDate'),
  );

  return (
    <Touchable
      role={checked === undefined ? 'link' : 'checkbox'}
      aria-checked={checked}
      aria-current={open || undefined}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.row, open && styles.open]}
    >
      {checked !== undefined && (
        <Icon
          icon={checked ? CircleCheck : Circle}
          size={24}
          color={checked ? 'accent' : 'muted'}
        />
      )}
      <Thumbnail document={document} />
      <View style={styles.words}>
        <Text variant="row" numberOfLines={2}>
          {document.title}
        </Text>
        <View style={styles.line}>
          <Text color="muted" numberOfLines={1}>
            {joinFacts(fact ?? categoryName(category), document.belongsTo)}
          </Text>
          <ExpiryBadge document={document} />
        </View>
        {!!warning && (
          <Text variant="label" weight="semibold" color="soon">
            {warning}
          </Text>
        )}
        {!!remark && (
          <Text variant="label" color="muted">
            {remark}
          </Text>
        )}
        {!!excerpt && (
          <Text variant="label" color="muted" numberOfLines={2} style={styles.excerpt}>
            {excerpt}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: 75,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: 9,
  },
  open: {
    borderRadius: radius.card,
    backgroundColor: colors.tint,
    boxShadow: `inset 0 0 0 2px ${colors.accent}`,
  },
  words: { flex: 1, gap: 2 },
  line: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
    rowGap: 2,
  },
  excerpt: { paddingLeft: space.s, borderLeftWidth: 2, borderColor: colors.accent },
}));
