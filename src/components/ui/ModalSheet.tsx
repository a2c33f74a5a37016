import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, ThemeContext, useTheme } from '@/theme';
import { useSheetStyles } from './sheetStyles';
import { Column } from './Stack';
import { Typography } from './Typography';

export interface ModalSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  subtitle?: string;
}

/** A sheet as tall as its content, above a backdrop. Forms that need the keyboard are screens instead. */
export function ModalSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  children,
}: PropsWithChildren<ModalSheetProps>): ReactNode {
  const styles = useSheetStyles();
  const { top, bottom } = useSafeAreaInsets();
  const theme = useTheme();
  const navigation = useContext(NavigationContext);
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useEffect(() => {
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.present();
    } else {
      sheetRef.current?.dismiss();
    }
  }, [isOpen]);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [isOpen]);

  function handleDismiss(): void {
    // Only a dismissal by the user is reported: the caller may have opened another sheet since it closed this one.
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      topInset={top + spacing.xxl}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}>
        {/* The sheet renders in a portal, outside the screen's contexts. */}
        <ThemeContext value={theme}>
          <NavigationContext value={navigation}>
            {title !== undefined && (
              <Column>
                <Typography role="heading" variant="title">
                  {title}
                </Typography>
                {subtitle !== undefined && (
                  <Typography variant="secondary" color="neutral">
                    {subtitle}
                  </Typography>
                )}
              </Column>
            )}
            {children}
          </NavigationContext>
        </ThemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} accessibilityLabel="Close" appearsOnIndex={0} disappearsOnIndex={-1} />;
}
