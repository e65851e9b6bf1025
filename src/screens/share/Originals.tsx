import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatFileSize, joinFacts, t } from '@/language';
import { goBack } from '@/ui';
import { originalsOf, type Shared } from '@/vault/sharing/originals';
import { useVault } from '../shared/vaultContext';
import { useViewedFiles } from '../viewer/useViewedFiles';
import { Viewer } from '../viewer/Viewer';
import { Departure } from './Departure';

export function Originals({ name, shared }: { name: string; shared: Shared[] }): ReactNode {
  const vault = useVault();
  const originals = useMemo(() => originalsOf(vault, shared), [vault, shared]);
  const files = useViewedFiles(originals);
  const count = originals.length;

  function captionOf(index: number): string | undefined {
    const { name: fileName, page } = originals[index] ?? {};
    // A cropped page's size is not known until it is drawn.
    return page && joinFacts(fileName, !page.crop && formatFileSize(page.sizeBytes));
  }

  return (
    <Departure
      warnings={[
        originals.some(({ page }) => page.kind === 'image' && !page.crop) &&
          t('detail.share.location'),
        originals.some(({ page }) => page.crop) && t('detail.share.cropped'),
        t('detail.share.leaves', { count }),
      ]}
      confirmLabel={t('detail.share.confirm', { count })}
      prepare={() => originals}
      onShared={goBack}
    >
      <Viewer files={files} title={name} captionOf={captionOf} style={styles.viewer} />
    </Departure>
  );
}

const styles = StyleSheet.create({ viewer: { flexGrow: 1 } });
