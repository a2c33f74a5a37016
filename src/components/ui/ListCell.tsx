import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactNode } from 'react';
import { View } from 'react-native';

/**
 * FlashList's CellRendererComponent. FlashList throws for a layout event that arrives after the list has shrunk past
 * the cell's index, so events go only to the current handler of a mounted cell.
 */
export function ListCell({ ref, style, children, onLayout }: ComponentPropsWithRef<typeof View>): ReactNode {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => currentHandler.current?.(event)}>
      {children}
    </View>
  );
}
