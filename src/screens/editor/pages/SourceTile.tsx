import type { ReactNode } from 'react';
import {
  Icon,
  makeStyles,
  memoWithStableHandlers,
  radius,
  space,
  Text,
  Touchable,
  type Glyph,
} from '@/ui';

export const TILE_HEIGHT = 88;

interface SourceTileProps {
  label: string;
  icon: Glyph;
  /** No page has been added yet, so this is the obvious next step. */
  prominent: boolean;
  disabled?: boolean;
  onPress(): unknown;
}

export const SourceTile = memoWithStableHandlers(function SourceTile({
  label,
  icon,
  prominent,
  ...touchable
}: SourceTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...touchable} style={[styles.tile, prominent ? styles.filled : styles.dashed]}>
      <Icon icon={icon} size={prominent ? 24 : 20} color="accent" />
      <Text
        variant={prominent ? 'body' : 'label'}
        weight="semibold"
        color="accent"
        align="center"
        style={{ minWidth: prominent ? 72 : 54 }}
      >
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: space.xs,
  },
  filled: { minHeight: TILE_HEIGHT, borderRadius: radius.card, backgroundColor: colors.tint },
  dashed: {
    minHeight: 60,
    borderRadius: radius.search,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${colors.accent}80`,
  },
}));
