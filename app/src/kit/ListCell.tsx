import { useLayoutEffect, useRef, type ComponentPropsWithRef } from 'react';
import { View } from 'react-native';

type ListCellProps = ComponentPropsWithRef<typeof View>;

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after the list has
 * shrunk, and FlashList throws for an index that it no longer has. So only a mounted cell reports
 * its layout, under its current index.
 */
export function ListCell({ ref, style, onLayout, children }: ListCellProps) {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentOnLayout.current?.(event)}>
      {children}
    </View>
  );
}
