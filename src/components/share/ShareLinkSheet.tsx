import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, ModalSheet, Row } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { showErrorToast, showSuccessToast } from '@/services/feedback';
import { createStyleHook, fixedColors, radii, spacing } from '@/theme';

const QR_CODE_SIZE = 184;

interface ShareLinkSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The name of what is shared. */
  title: string;
  /** The path of its server page, such as `/g/${groupId}`. */
  path: string;
}

export function ShareLinkSheet({ path, ...sheetProps }: ShareLinkSheetProps): ReactNode {
  const styles = useStyles();
  const { device } = useServices();
  const url = device.apiBaseUrl + path;

  function copyLink(): void {
    setStringAsync(url).then(() => showSuccessToast('Link copied'), showErrorToast);
  }

  function shareLink(): void {
    device.shareSheet.shareLink(`${sheetProps.title} on Camber`, url).catch(showErrorToast);
  }

  return (
    <ModalSheet {...sheetProps} subtitle="Scan the code with a phone’s camera, or send the link.">
      {/* Scanners expect dark modules inside a light margin, so the code ignores the theme. */}
      <View accessible role="img" aria-label="QR code of the link" style={styles.qrCode}>
        <QRCode value={url} size={QR_CODE_SIZE} color={fixedColors.navy} backgroundColor={fixedColors.white} />
      </View>
      <Row gap="sm">
        <Button label="Copy link" icon="copy-outline" variant="secondary" onPress={copyLink} style={styles.button} />
        <Button label="Send link" icon="share-outline" variant="gradient" onPress={shareLink} style={styles.button} />
      </Row>
    </ModalSheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  qrCode: {
    alignSelf: 'center',
    marginVertical: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: fixedColors.white,
  },
  button: { flex: 1 },
}));
