import { memo, Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

interface CardProps extends ViewProps {
  /** Holds rows: no padding of its own, and a divider between its children. */
  rows?: boolean;
}

export function Card({ rows, style, children, ...view }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...view} style={[styles.card, !rows && styles.padded, style]}>
      {rows
        ? Children.toArray(children).map((row, index) => (
            <Fragment key={isValidElement(row) ? row.key : index}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))
        : children}
    </View>
  );
}

export const Divider = memo(function Divider({ inset = space.l }: { inset?: number }): ReactNode {
  return <View aria-hidden style={[useStyles().divider, { marginLeft: inset }]} />;
});

interface SectionHeadingProps {
  title: string;
  /** A count or a short fact, at the far end of the line. */
  note?: string;
}

export function SectionHeading({ title, note }: SectionHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text variant="row" level={2} style={styles.title}>
        {title}
      </Text>
      {note !== undefined && <Text color="muted">{note}</Text>}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: space.l, gap: space.s },
  divider: { height: 1, backgroundColor: colors.fill },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.s,
    paddingHorizontal: space.xs,
    paddingTop: space.s,
    marginBottom: -space.xs,
  },
  title: { flex: 1 },
}));
