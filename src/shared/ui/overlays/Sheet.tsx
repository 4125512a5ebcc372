import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { SHEET_ANIMATION, SheetFrame, type SheetProps } from './SheetFrame';
import { SheetPortal } from './SheetHost';

/** Keeps the last content during the exit animation, when the owner has already cleared its data. */
const RetainedContent = memo(
  function RetainedContent({ children }: Pick<SheetProps, 'isOpen' | 'children'>): ReactElement {
    return <>{children}</>;
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

/** A modal bottom sheet for a short decision. It hides while another route covers its owner. */
export function Sheet({
  isOpen: isRequested,
  onClose,
  children,
  ...frameProps
}: SheetProps): ReactElement | null {
  const isOpen = useIsFocused() && isRequested;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (isOpen || !isMounted) {
      return undefined;
    }
    const timer = setTimeout(() => setIsMounted(false), SHEET_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  if (!isMounted) {
    return null;
  }
  return (
    <SheetPortal isOpen={isOpen}>
      <SheetFrame isOpen={isOpen} onClose={onClose} {...frameProps}>
        <RetainedContent isOpen={isOpen}>{children}</RetainedContent>
      </SheetFrame>
    </SheetPortal>
  );
}

/** The content of a route registered with `SHEET_ROUTE_OPTIONS`. Closing it leaves the route. */
export function SheetScreen(props: Omit<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const navigation = useNavigation();

  function leaveRoute(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return <SheetFrame isOpen onClose={leaveRoute} {...props} />;
}
