import { createContext, use, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, View } from 'react-native';

import { Concealable } from './Concealable';
import { OverlayHost, useHasOverlay } from './OverlayHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { ToastHost } from './ToastHost';

type TopSheet = Pick<SheetPanelProps, 'title' | 'onClose'>;

/** Non-null where a sheet can fill a modal that is already open. The sheet reports itself through it. */
const SetTopSheetContext = createContext<((sheet: TopSheet | null) => void) | null>(null);

interface SheetLayerProps extends SheetPanelProps {
  /** Sheets that open from this one. An open one hides this sheet, which keeps its state. */
  nestedSheet?: ReactNode;
}

/**
 * A sheet and its `nestedSheet` share one modal. With two, iOS stops responding to touches when both close in one
 * render, and can refuse to present one while it dismisses the other.
 */
export function Sheet({ isOpen, ...props }: SheetLayerProps & { isOpen: boolean }): ReactElement | null {
  const isNested = use(SetTopSheetContext) !== null;

  if (!isOpen) return null;
  return isNested ? <SheetLayer {...props} /> : <SheetModal {...props} />;
}

/** The modal has no native transition, because iOS refuses to present a view while another is animating out. */
function SheetModal(props: SheetLayerProps): ReactElement {
  const { t } = useTranslation();
  const hasOverlay = useHasOverlay();
  const [contentSheet, setContentSheet] = useState<TopSheet | null>(null);
  const [overlaySheet, setOverlaySheet] = useState<TopSheet | null>(null);
  const { title, onClose } = hasOverlay
    ? (overlaySheet ?? { title: t('common.appName'), onClose: BackHandler.exitApp })
    : (contentSheet ?? props);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <SetTopSheetContext value={setOverlaySheet}>
        <OverlayHost>
          <SetTopSheetContext value={setContentSheet}>
            <SheetLayer {...props} />
          </SetTopSheetContext>
          <ToastHost />
        </OverlayHost>
      </SetTopSheetContext>
    </Modal>
  );
}

function SheetLayer({ nestedSheet, ...panelProps }: SheetLayerProps): ReactElement {
  const setParentTopSheet = use(SetTopSheetContext);
  const [topSheet, setTopSheet] = useState<TopSheet | null>(null);
  const { title, onClose } = topSheet ?? panelProps;

  useLayoutEffect(() => {
    setParentTopSheet?.({ title, onClose });
    return () => setParentTopSheet?.(null);
  }, [onClose, setParentTopSheet, title]);

  return (
    <View className="absolute inset-0">
      <Concealable isHidden={topSheet !== null}>
        <SetTopSheetContext value={null}>
          <SheetPanel {...panelProps} />
        </SetTopSheetContext>
      </Concealable>
      <SetTopSheetContext value={setTopSheet}>{nestedSheet}</SetTopSheetContext>
    </View>
  );
}
