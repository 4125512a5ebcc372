import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface HostedSheet {
  isOpen: boolean;
  children: ReactNode;
}

type HostedSheets = ReadonlyMap<string, HostedSheet>;

const SetSheetsContext = createContext<Dispatch<SetStateAction<HostedSheets>> | null>(null);

/** Draws sheets above the navigator, and hides what they cover from screen readers. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState<HostedSheets>(new Map());
  const entries = [...sheets];
  const topSheetId = entries.findLast(([, sheet]) => sheet.isOpen)?.[0];
  return (
    <SetSheetsContext value={setSheets}>
      <View aria-hidden={topSheetId !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(([id, sheet]) => (
        <View
          key={id}
          aria-hidden={id !== topSheetId}
          collapsable={false}
          style={[StyleSheet.absoluteFill, !sheet.isOpen && styles.closingSheet]}
        >
          {sheet.children}
        </View>
      ))}
    </SetSheetsContext>
  );
}

/** Renders `children` in the `SheetHost`, so contexts below the host do not reach them. */
export function SheetPortal({ isOpen, children }: HostedSheet): null {
  const setSheets = useContext(SetSheetsContext);
  if (!setSheets) {
    throw new Error('SheetPortal requires a SheetHost');
  }
  const id = useId();

  // A layout effect updates the host before the frame is drawn, so a controlled input in a sheet
  // keeps its cursor position.
  useLayoutEffect(() => {
    setSheets(sheets => new Map(sheets).set(id, { isOpen, children }));
  }, [setSheets, id, isOpen, children]);

  useLayoutEffect(
    () => () => setSheets(sheets => new Map([...sheets].filter(([sheetId]) => sheetId !== id))),
    [setSheets, id],
  );

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Absorbs the second tap of a double tap, which would otherwise reach the screen below.
  closingSheet: { pointerEvents: 'box-only' },
});
