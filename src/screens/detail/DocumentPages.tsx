import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useMemo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '@/language';
import type { Document } from '@/model/document';
import type { Page } from '@/model/page';
import { Button, Icon, makeStyles, radius, space, Text } from '@/ui';
import { useThumbnail } from '../shared/useThumbnail';
import { useViewedFiles } from '../viewer/useViewedFiles';
import { Viewer } from '../viewer/Viewer';

interface DocumentPagesProps {
  document: Document;
  /** Its own, or an earlier version's. */
  pages: Page[];
  peek?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function DocumentPages({ document, pages, peek, style }: DocumentPagesProps): ReactNode {
  const styles = useStyles();
  const { id: documentId, title } = document;
  const thumbnail = useThumbnail(documentId, pages[0]).uri;
  const files = useViewedFiles(
    useMemo(() => pages.map((page) => ({ documentId, page })), [documentId, pages]),
  );

  if (files.length > 0) {
    return <Viewer files={files} title={title} peek={peek} placeholder={thumbnail} style={style} />;
  }
  return (
    <View style={[styles.empty, style]}>
      <Icon icon={ScanLine} size={28} color="muted" />
      <Text color="muted">{t('home.needsScan')}</Text>
      <Button
        kind="text"
        label={t('detail.addPages')}
        onPress={() => router.navigate(`/edit/${documentId}`)}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingTop: space.xl,
    paddingBottom: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
